'use dom';

import { type DOMImperativeFactory, type DOMProps, useDOMImperativeHandle } from 'expo/dom';
import { type Ref, useEffect, useEffectEvent } from 'react';

import { handleRequest } from './handleRequest';

export interface ProcessorWebViewHandle extends DOMImperativeFactory {
  postRequest(requestJson: unknown): void;
}

interface ProcessorWebViewProps {
  ref: Ref<ProcessorWebViewHandle>;
  /** Called once `ref` accepts requests. */
  onReady: () => void;
  onResponse: (responseJson: string) => void;
  dom: DOMProps;
}

/**
 * Expo compiles this file and its imports into a web page, and leaves a WebView in its place in the
 * Hermes bundle. The directive requires a default export.
 */
export default function ProcessorWebView({ ref, onReady, onResponse }: ProcessorWebViewProps): null {
  useDOMImperativeHandle(
    ref,
    () => ({
      // The bridge discards a method's return value, so the response goes through a prop.
      postRequest: (requestJson: unknown) => void handleRequest(String(requestJson)).then(onResponse),
    }),
    [onResponse],
  );

  // Function props get a new identity each time they cross the bridge.
  const reportReady = useEffectEvent(() => void onReady());
  useEffect(() => reportReady(), []);

  return null;
}
