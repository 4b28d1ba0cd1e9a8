import {AppRegistry, StyleSheet, View} from 'react-native';
import {App} from '../../src/screens/App';
import {createPreviewServices} from './create_preview_services';
import {connectPreviewTools} from './preview_tools';

function Preview({services}) {
  return (
    <View
      dir={services.layoutDirection.isRtl() ? 'rtl' : 'ltr'}
      style={styles.root}>
      <App services={services} />
    </View>
  );
}

// Unlike a phone, a browser scrolls a clipping view to reveal a focused field.
function resetClippedScroll({target}) {
  if (
    target instanceof HTMLDivElement &&
    target.querySelector(':is(input, textarea):focus') &&
    getComputedStyle(target).overflow === 'hidden'
  ) {
    target.scrollTo(0, 0);
  }
}

export async function startPreview() {
  document.addEventListener('scroll', resetClippedScroll, {capture: true});
  const services = await createPreviewServices();
  connectPreviewTools(services);
  AppRegistry.registerComponent('main', () => Preview);
  AppRegistry.runApplication('main', {
    initialProps: {services},
    rootTag: document.getElementById('root'),
  });
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
