import { Image, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Page, Screen } from '@/components/ui/Screen';
import { Note, Text } from '@/components/ui/Text';
import { LAYOUT } from '@/components/ui/theme';
import { CORNER } from '@/lib/theme/tokens';
import appJson from '@/app.json';

const SECTIONS = {
  'What leaves the phone': [
    'There is no account and no server. Your flags, trails and recordings leave only when you share them, or in your phone’s own backup.',
    'To draw or download a map, Hachure asks the U.S. Geological Survey for that ground.',
    'A search sends what you type to USGS, with where you are to about the nearest degree. A street address also goes to the Census Bureau.',
    'Mapbox’s software draws the map. Its telemetry is switched off, but it still reports to Mapbox that it is in use.',
  ],
  Credits: [
    'Map services and data available from U.S. Geological Survey, National Geospatial Program.',
    'Addresses are from the U.S. Census Bureau. Sea level is by the EGM96 model of NASA and NGA, and magnetic north by the World Magnetic Model of NOAA and the British Geological Survey.',
  ],
  Licenses: [
    'Barlow Condensed and Noto Sans: SIL Open Font License 1.1.',
    'Expo, React Native and their modules, Ionicons, axios, fast-xml-parser, fflate, proj4, mgrs, zod and zustand: MIT License. flatbush and flatqueue: ISC License. simplify-js and suncalc: BSD 2-Clause License. crc-32 and geomagnetism: Apache License 2.0.',
    'Mapbox Maps SDK: © Mapbox, under the Mapbox terms of service.',
  ],
  'In the field': [
    'Maps can be out of date, and phones can fail. Carry a paper map and a compass as well.',
  ],
};

export function AboutScreen() {
  return (
    <Screen title="About">
      <Page>
        <View style={LAYOUT.line}>
          <Image source={require('@/assets/icon.png')} aria-hidden style={styles.icon} />
          <View style={LAYOUT.fill}>
            <Text variant="display">Hachure</Text>
            <Note>Version {appJson.expo.version}</Note>
          </View>
        </View>
        {Object.entries(SECTIONS).map(([title, paragraphs]) => (
          <Card key={title} title={title}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="small">
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ icon: { width: 72, height: 72, borderRadius: CORNER.card } });
