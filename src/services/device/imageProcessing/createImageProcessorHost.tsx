import { type ComponentType, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ProcessorBridge } from './createProcessorBridge';
import type { WebViewSession } from './createWebViewSession';
import ProcessorWebView, { type ProcessorWebViewHandle } from './webView/ProcessorWebView';

function SessionWebView({ session }: { session: WebViewSession }): ReactElement {
  // Expo binds a ref object to one WebView for good, so each session needs its own.
  const webViewRef = useRef<ProcessorWebViewHandle>(null);
  return (
    <View aria-hidden style={styles.hidden}>
      <ProcessorWebView
        ref={webViewRef}
        onReady={() => session.handleReady((requestJson) => webViewRef.current?.postRequest(requestJson))}
        onResponse={session.handleResponse}
        dom={{
          onContentProcessDidTerminate: session.handleTermination,
          onRenderProcessGone: session.handleTermination,
        }}
      />
    </View>
  );
}

/** Returns the view that holds the WebView of `bridge`. It is empty until the processor is first needed. */
export function createImageProcessorHost(bridge: ProcessorBridge): ComponentType {
  return function ImageProcessorHost() {
    const session = useStore(bridge.sessionStore, (state) => state.session);
    return session && <SessionWebView key={session.id} session={session} />;
  };
}

const styles = StyleSheet.create({
  // The system suspends a WebView that is not in the window, so this one is transparent instead of hidden.
  hidden: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
