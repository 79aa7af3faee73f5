import { ChangeSet } from "@codemirror/state";
import { countWords } from "@inkpace/shared/words";
import { Component } from "react";
import { View } from "react-native";

/** Speaks the editor page's side of the bridge. The real page is tested in Chromium. */
export class WebView extends Component {
    static current;
    received = [];
    load = null;
    edits = 0;

    componentDidMount() {
        WebView.current = this;
        setTimeout(() => this.send({ type: "ready" }));
    }

    send = (event) => this.props.onMessage({ nativeEvent: { data: JSON.stringify(event) } });

    requestFocus() {}

    postMessage(data) {
        const message = JSON.parse(data);
        this.received.push(message);
        if (message.type !== "load") return;
        this.load = message;
        this.edits = 0;
        this.send({ type: "focus", focused: true });
    }

    type(insert) {
        const { text, loadId } = this.load;
        const changes = ChangeSet.of({ from: text.length, insert }, text.length);
        const wordDifference = countWords(text + insert) - countWords(text);
        this.load.text += insert;
        this.send({ type: "edit", loadId, number: ++this.edits, changes, wordDifference, caret: changes.newLength });
    }

    render = () => <View testID="web-view" />;
}
