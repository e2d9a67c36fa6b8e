import { type Ref, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { runInNewContext } from 'node:vm';

import type {
  ProcessorRequest,
  ProcessorResponse,
} from '../../../../src/services/device/imageProcessing/protocol';

interface NativeWebViewProps {
  ref: Ref<{ injectJavaScript(script: string): void }>;
  onMessage(event: { nativeEvent: { data: string } }): void;
  onContentProcessDidTerminate(): void;
  onRenderProcessGone(): void;
}

interface WebViewPage {
  /** How many WebViews have been started. */
  loadCount: number;
  requests: ProcessorRequest[];
  /** Returns undefined to leave the request unanswered. */
  buildResponse(request: ProcessorRequest): ProcessorResponse | undefined;
}

export const webViewPage: WebViewPage = { loadCount: 0, requests: [], buildResponse: () => ({}) };

/**
 * Replaces the native view of `@expo/dom-webview` and the page inside it, below Expo's own bridge code.
 * As on a device, it receives only script text and sends only JSON text.
 */
export function FakeNativeWebView({ ref, onMessage }: NativeWebViewProps) {
  function postMessage(type: string, data: unknown) {
    onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } });
  }

  function postRequest(requestJson: string) {
    const request = JSON.parse(requestJson);
    webViewPage.requests.push(request);
    const response = webViewPage.buildResponse(request);
    if (response) {
      postMessage('$$native_action', { actionId: 'onResponse', args: [JSON.stringify(response)] });
    }
  }

  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => runInNewContext(script, { window: { _domRefProxy: { postRequest } } }),
  }));

  const loadPage = useEffectEvent(() => {
    webViewPage.loadCount++;
    postMessage('$$register_dom_imperative_handle_props', ['postRequest']);
    postMessage('$$native_action', { actionId: 'onReady', args: [] });
  });
  useEffect(() => loadPage(), []);

  return null;
}
