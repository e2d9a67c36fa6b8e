type PostRequest = (requestJson: string) => void;

/** The life of one WebView. It carries one request at a time, so responses need no request id. */
export interface WebViewSession {
  id: number;
  /** Resolves with the response's JSON. A request made before the WebView is ready waits for it. */
  sendRequest(requestJson: string): Promise<string>;
  handleReady(postRequest: PostRequest): void;
  handleResponse(responseJson: string): void;
  handleTermination(): void;
}

interface PendingRequest {
  requestJson: string;
  resolve: (responseJson: string) => void;
  reject: (error: Error) => void;
}

export function createWebViewSession(id: number, onTermination: () => void): WebViewSession {
  let postRequest: PostRequest | null = null;
  let pendingRequest: PendingRequest | null = null;

  return {
    id,

    sendRequest(requestJson) {
      return new Promise((resolve, reject) => {
        pendingRequest = { requestJson, resolve, reject };
        postRequest?.(requestJson);
      });
    },

    handleReady(readyPostRequest) {
      postRequest = readyPostRequest;
      if (pendingRequest) {
        postRequest(pendingRequest.requestJson);
      }
    },

    handleResponse(responseJson) {
      pendingRequest?.resolve(responseJson);
      pendingRequest = null;
    },

    handleTermination() {
      onTermination();
      pendingRequest?.reject(new Error(`the process of WebView session ${id} ended`));
    },
  };
}
