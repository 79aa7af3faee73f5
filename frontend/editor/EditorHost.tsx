import { useEffect, useReducer, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { nativeModule } from "@/modules/hardware-keys/nativeModule";
import type { EditorLink } from "./editorLink";
import page from "./generated/page.json";
import type { FromSurface } from "./messages";

export function EditorHost({ port }: Pick<EditorLink, "port">) {
    const webView = useRef<WebView>(null);
    const [life, remount] = useReducer((count: number) => count + 1, 0);

    useEffect(
        () =>
            port.onSend((message) => {
                // Android raises the keyboard only for a view that has the focus itself.
                if (Platform.OS === "android" && (message.type === "load" || message.type === "focus"))
                    webView.current?.requestFocus();
                webView.current?.postMessage(JSON.stringify(message));
            }),
        [port]
    );

    function receive(event: FromSurface) {
        if (event.type === "focus" && event.focused) void nativeModule?.showKeyboard?.();
        port.receive(event);
    }

    return (
        <WebView
            key={life}
            ref={webView}
            source={page}
            originWhitelist={["*"]}
            onMessage={({ nativeEvent }) => receive(JSON.parse(nativeEvent.data) as FromSurface)}
            onContentProcessDidTerminate={remount}
            onRenderProcessGone={remount}
            hideKeyboardAccessoryView
            keyboardDisplayRequiresUserAction={false}
            automaticallyAdjustContentInsets={false}
            autoManageStatusBarEnabled={false}
            scrollEnabled={false}
            overScrollMode="never"
            textZoom={100}
            style={styles.page}
        />
    );
}

const styles = StyleSheet.create({ page: { backgroundColor: "transparent" } });
