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

export async function startPreview() {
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
