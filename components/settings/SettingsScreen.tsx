import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useApp } from '@/components/app/context';
import { Card } from '@/components/ui/Card';
import { Choice, optionsOf } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { Page, Screen } from '@/components/ui/Screen';
import { FORMAT_NAMES, printCoordinates } from '@/lib/coordinates/print';
import { SOURCE_NAMES } from '@/lib/tiles/mapSource';
import { SettingSwitch } from './SettingSwitch';

const MOUNT_WHITNEY = { lat: 36.578581, lon: -118.291994 };

export function SettingsScreen() {
  const { settings, map } = useApp();
  const current = useStore(settings);
  return (
    <Screen tab title="Settings">
      <Page>
        <Card>
          <Choice
            label="Units"
            labelAt="above"
            options={optionsOf({ imperial: 'Imperial', metric: 'Metric' })}
            value={current.units}
            onChange={(units) => settings.setState({ units })}
          />
          <Choice
            label="Default source"
            labelAt="above"
            options={optionsOf(SOURCE_NAMES)}
            value={current.defaultSource}
            onChange={(defaultSource) => {
              settings.setState({ defaultSource });
              map.setSource(defaultSource);
            }}
          />
          <Choice
            label="Appearance"
            labelAt="above"
            options={optionsOf({ system: 'System', light: 'Light', dark: 'Dark' })}
            value={current.appearance}
            onChange={(appearance) => settings.setState({ appearance })}
          />
        </Card>
        <Card rows title="Battery and data">
          <SettingSwitch
            setting="backgroundGps"
            title="Background recording"
            subtitle="Keeps recording with the screen off. This drains the battery considerably."
          />
          <SettingSwitch
            setting="downloadedOnly"
            title="Use downloaded maps only"
            subtitle="The map uses no data. Downloads and search still do."
          />
        </Card>
        <Card rows title="Coordinate format">
          {optionsOf(FORMAT_NAMES).map(({ value, label }) => (
            <Row
              key={value}
              role="radio"
              title={label}
              subtitle={printCoordinates(MOUNT_WHITNEY, value)}
              checked={value === current.coordFormat}
              onPress={() => settings.setState({ coordFormat: value })}
            />
          ))}
        </Card>
        <Card rows>
          <Row
            title="Types"
            icon="color-palette-outline"
            onPress={() => router.navigate('/types')}
          />
          <Row
            title="Transfer"
            icon="swap-horizontal-outline"
            onPress={() => router.navigate('/transfer')}
          />
          <Row
            title="About"
            icon="information-circle-outline"
            onPress={() => router.navigate('/about')}
          />
        </Card>
      </Page>
    </Screen>
  );
}
