import {createRepositories} from '../../src/database/create_repositories';
import {loadSampleLibrary} from '../sample_library';
import {SAMPLE_PLAYLIST_URL} from '../server/api/sample_course';

async function addSampleLibrary(services) {
  const {database, installation} = services;
  const repositories = createRepositories(services, await installation.getId());
  await loadSampleLibrary({...services, repositories});
  await database.saveDatabase();
  location.reload();
}

function simulateMinuteInBackground({lifecycle, clock}) {
  lifecycle.setState('background');
  clock.advanceTime(60000);
  lifecycle.setState('active');
}

function setBiometricResult(biometrics, result) {
  biometrics.capability = result === 'none' ? 'none' : 'biometrics';
  biometrics.result = result === 'none' ? 'failed' : result;
}

// Connects the controls of preview.html to the fakes.
export function connectPreviewTools(services) {
  const form = document.getElementById('preview-tools');
  const controls = form.elements;
  controls.sharedText.value = SAMPLE_PLAYLIST_URL;
  form.onsubmit = event => {
    event.preventDefault();
    services.incomingShares.simulateShare(controls.sharedText.value);
  };
  controls.sampleLibrary.onclick = () => addSampleLibrary(services);
  controls.background.onclick = () => simulateMinuteInBackground(services);
  controls.offline.onchange = ({target}) =>
    services.network.setOnline(!target.checked);
  controls.biometrics.onchange = ({target}) =>
    setBiometricResult(services.biometrics, target.value);
  controls.photosDenied.onchange = ({target}) => {
    services.imagePicker.isPermissionDenied = target.checked;
  };
  controls.cloud.onchange = ({target}) =>
    services.cloudStorage.setCondition(target.value);
  window.previewServices = services;
}
