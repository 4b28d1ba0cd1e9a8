// Mirrors react-native-webview: it runs the script of `source.html` in its own context, and
// dispatches messages on the target that the current platform uses. The page's own messages arrive
// asynchronously.
import {createContext, runInContext} from 'node:vm';

import {createElement, useImperativeHandle, useRef, useState} from 'react';
import {Platform} from 'react-native';

// Every page loaded so far: {window, scriptElement}.
export const loadedPages = [];

function createEventTarget() {
  const listeners = [];
  return {
    addEventListener: (type, listener) => listeners.push({type, listener}),
    dispatchEvent: event =>
      listeners
        .filter(({type}) => type === event.type)
        .forEach(({listener}) => listener(event)),
  };
}

function loadPage(html, postMessage) {
  const scriptElement = {};
  const document = {
    ...createEventTarget(),
    createElement: () => scriptElement,
    getElementsByTagName: () => [{parentNode: {insertBefore() {}}}],
  };
  const window = createContext({
    ...createEventTarget(),
    document,
    console,
    setInterval,
    ReactNativeWebView: {postMessage},
  });
  window.window = window;
  runInContext(html.match(/<script>(.*)<\/script>/s)[1], window);
  loadedPages.push({window, scriptElement});
  return window;
}

export function WebView({ref, ...props}) {
  const propsRef = useRef();
  propsRef.current = props;
  const [window] = useState(() =>
    loadPage(props.source.html, data =>
      setTimeout(() => propsRef.current.onMessage({nativeEvent: {data}})),
    ),
  );

  useImperativeHandle(ref, () => ({
    injectJavaScript: script => runInContext(script, window),
    postMessage(data) {
      // The event does not bubble from document to window.
      const target = Platform.OS === 'android' ? window.document : window;
      target.dispatchEvent({type: 'message', data});
    },
  }));

  return createElement('WebView', props);
}
