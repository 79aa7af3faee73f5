import type { ToSurface } from "../messages";
import { mountSurface } from "../surface/mountSurface";

declare const ReactNativeWebView: { postMessage(message: string): void };

const surface = mountSurface(document.body, (event) => ReactNativeWebView.postMessage(JSON.stringify(event)));

// iOS sends messages to the window and Android to the document; capturing hears both.
window.addEventListener("message", (event) => surface.receive(JSON.parse(event.data) as ToSurface), true);

ReactNativeWebView.postMessage(JSON.stringify({ type: "ready" }));
