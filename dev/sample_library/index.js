export async function loadSampleLibrary(_environment) {}
