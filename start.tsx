import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';
import { HostContext, type Host } from '@/components/app/context';
import { openApp, type App } from '@/lib/app';
import type { MapViewProps } from '@/lib/map/mapView';
import type { Services } from '@/lib/services';

/** Starts Hachure on the services that an entry point hands in. */
export function startApp(services: Services, MapView: ComponentType<MapViewProps>): Host {
  let opening: Promise<App> | undefined;
  const host: Host = {
    MapView,
    open() {
      opening ??= openApp(services);
      // The screen shows the failure, and its Try again starts afresh.
      opening.catch(() => (opening = undefined));
      return opening;
    },
  };
  services.location.onBackgroundFixes(async (fixes) =>
    (await host.open()).takeBackgroundFixes(fixes),
  );
  void host.open();

  const routes = require.context('./app');
  registerRootComponent(function Hachure() {
    return (
      <HostContext value={host}>
        <ExpoRoot context={routes} />
      </HostContext>
    );
  });
  return host;
}
