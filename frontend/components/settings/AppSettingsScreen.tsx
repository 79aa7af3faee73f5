import { capitalize } from "@inkpace/shared/format";
import { StyleSheet, View } from "react-native";
import { EDITOR, RADIUS, SPACE } from "@/constants/layout";
import { goBack } from "@/hooks/routes";
import { useApp, useFormat, useSettings } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { FONT_SIZES, LATEST_DAY_END, type Settings } from "@/stores/settings";
import { Segments } from "../inputs/Segments";
import { StepperRow } from "../inputs/StepperRow";
import { SwitchRow } from "../inputs/SwitchRow";
import { Row, Rows } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Type } from "../ui/Type";

export function AppSettingsScreen() {
    const { stores } = useApp();
    const settings = useSettings();
    const format = useFormat();
    const { paper } = usePalette();
    const { fontSize, dayEndsAt } = settings;
    const bind = <Name extends keyof Settings>(name: Name) => ({
        value: settings[name],
        onChange: (value: Settings[Name]) => stores.settings.setState({ [name]: value }),
    });

    return (
        <Screen title="App settings" back={goBack}>
            <Section title="The page">
                <Rows>
                    <Row
                        title="Theme"
                        trailing={
                            <Segments
                                {...bind("theme")}
                                label="Theme"
                                options={["light", "dark"]}
                                labelOf={capitalize}
                            />
                        }
                    />
                    <StepperRow
                        {...bind("fontSize")}
                        {...FONT_SIZES}
                        title="Font size"
                        shown={format.number(fontSize)}
                        labels={["Decrease font size", "Increase font size"]}
                    />
                </Rows>
                <View style={[styles.sample, { backgroundColor: paper }]}>
                    <Type
                        as="manuscript"
                        tone="ink"
                        testID="font-sample"
                        allowFontScaling={false}
                        style={{ fontSize, lineHeight: fontSize * EDITOR.lineHeight }}>
                        She counted the boats twice from the lighthouse stair, and both times came up one short.
                    </Type>
                </View>
            </Section>
            <Section title="While writing">
                <Rows>
                    <SwitchRow
                        {...bind("typewriter")}
                        title="Typewriter scrolling"
                        caption="Keeps your line in the middle of the page."
                    />
                    <SwitchRow
                        {...bind("focusMode")}
                        title="Focus mode"
                        caption="Dims all but the paragraph you are in."
                    />
                    <SwitchRow
                        {...bind("accessoryRow")}
                        title="Accessory row"
                        caption="Extra keys above the onscreen keyboard."
                    />
                    <SwitchRow {...bind("haptics")} title="Haptics" />
                    <StepperRow
                        {...bind("dayEndsAt")}
                        title="My day ends at"
                        caption="So a late night counts as one day."
                        least={0}
                        most={LATEST_DAY_END}
                        shown={dayEndsAt === 0 ? "Midnight" : format.time(`0${dayEndsAt}:00`)}
                        labels={["End my day earlier", "End my day later"]}
                    />
                </Rows>
            </Section>
        </Screen>
    );
}

const styles = StyleSheet.create({ sample: { padding: SPACE.l, borderRadius: RADIUS.card } });
