export function createCourseRepository() {
  return {};
}
