import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useApp, useLibrary, useSetting } from '@/components/app/context';
import { TypePicker } from '@/components/types/TypePicker';
import { Button, DeleteButton } from '@/components/ui/Button';
import { ConfirmDiscard } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { goBack, Page, Screen } from '@/components/ui/Screen';
import { nextFlagName, type Flag } from '@/lib/flags/flag';
import { elevationAfterMove, elevationText, readElevation } from '@/lib/flags/flagForm';
import { isInUs } from '@/lib/geo/usExtent';
import { newItem } from '@/lib/items/item';
import { removeItems } from '@/lib/items/removeItems';
import { linkedPlace } from '@/lib/map/links';
import { cutName, edited, nameProblem, NOTES_LIMIT } from '@/lib/storage/fields';
import { currentTypeId } from '@/lib/types/itemType';
import { SHORT_UNIT, toFeet, toMeters } from '@/lib/units/format';
import { MissingFlag } from './MissingFlag';
import { PositionFields } from './PositionFields';
import { usePositionForm } from './usePositionForm';

/** `?id=` edits a flag; `?lat=&lon=` makes one, perhaps with a `name` and an `ele` in meters. */
export function FlagEditorScreen() {
  const { id, lat, lon, name, ele } =
    useLocalSearchParams<Partial<Record<'id' | 'lat' | 'lon' | 'name' | 'ele', string>>>();
  const { library } = useApp();
  const ready = useLibrary('ready');
  const [opened, setOpened] = useState<Flag>();

  function find(): Flag | undefined {
    const tables = library.state.getState();
    const at = linkedPlace(lat, lon);
    if (id || !at) return tables.flags.get(id ?? '');
    const item = newItem(
      cutName(String(name || nextFlagName(tables.flags.all()))),
      currentTypeId(tables, 'flag', 'flag-waypoint'),
    );
    return {
      ...item,
      ...at,
      origin: 'user',
      elevationFt: ele && Number.isFinite(+ele) ? toFeet(+ele) : null,
    };
  }

  const flag = opened ?? (ready ? find() : undefined);
  if (flag !== opened) setOpened(flag);
  return flag ? <FlagEditor flag={flag} isNew={!id} /> : <MissingFlag title="Flag" />;
}

function FlagEditor({ flag, isNew }: { flag: Flag; isNew: boolean }) {
  const app = useApp();
  const navigation = useNavigation();
  const units = useSetting('units');
  const [initial] = useState({
    name: flag.name,
    typeId: flag.typeId,
    notes: flag.notes,
    elevation: elevationText(toMeters(flag.elevationFt), units),
  });
  const [form, setForm] = useState(initial);
  const position = usePositionForm(flag);
  const [checked, setChecked] = useState(false);
  const [asking, setAsking] = useState<{ leave(): void }>();
  const [leaving, setLeaving] = useState<{ leave(): void }>();

  const { at } = position;
  const changed =
    JSON.stringify(form) !== JSON.stringify(initial) || at?.lat !== flag.lat || at.lon !== flag.lon;
  const elevationM =
    form.elevation === initial.elevation ? undefined : readElevation(form.elevation, units);
  const errors = {
    name: nameProblem(form.name),
    elevation: typeof elevationM === 'string' ? elevationM : undefined,
  };

  usePreventRemove(changed && !leaving, ({ data }) =>
    setAsking({ leave: () => navigation.dispatch(data.action) }),
  );
  // In an effect, so that the guard above has let go first.
  useEffect(() => leaving?.leave(), [leaving]);

  async function save(then: (saved: Flag) => void) {
    setChecked(true);
    position.check();
    if (!at || errors.name || typeof elevationM === 'string') return;
    const elevationFt =
      elevationM === undefined
        ? await elevationAfterMove(app.grids, flag, at, isNew)
        : toFeet(elevationM);
    const next = {
      ...flag,
      ...at,
      name: form.name.trim(),
      typeId: form.typeId,
      notes: form.notes.trim(),
      elevationFt,
    };
    const saving = app.library.change(
      (draft) => (isNew || changed) && draft.flags.put(isNew ? next : edited(next)),
    );
    if (await app.notices.attempt("Couldn't save the flag", saving))
      setLeaving({ leave: () => then(next) });
  }

  function showOnMap(saved: Flag) {
    const hidden = app.settings.getState().hiddenTypeIds;
    if (hidden.includes(saved.typeId))
      app.settings.setState({ hiddenTypeIds: hidden.filter((id) => id !== saved.typeId) });
    app.tools.close('place');
    if (isInUs(saved)) app.map.reveal(saved);
    goBack();
  }

  const navigate = ({ id }: Flag) => router.replace({ pathname: '/navigate', params: { id } });
  function share(saved: Flag) {
    showOnMap(saved);
    void app.transfer.send([saved], 'share');
  }

  return (
    <Screen
      title={isNew ? 'New flag' : 'Edit flag'}
      actions={
        <>
          {!isNew && (
            <DeleteButton
              onPress={async () =>
                (await removeItems(app, [flag])) && setLeaving({ leave: goBack })
              }
            />
          )}
          <Button compact label="Share" icon="share-outline" onPress={() => save(share)} />
          <Button label="Navigate" onPress={() => save(navigate)} />
          <Button kind="primary" label="Save" icon="checkmark" onPress={() => save(showOnMap)} />
        </>
      }
    >
      <Page>
        <Field
          label="Name"
          value={form.name}
          onChange={(name) => setForm({ ...form, name })}
          error={checked ? errors.name : undefined}
          selectTextOnFocus={isNew}
        />
        <PositionFields form={position} />
        <Field
          label={`Elevation (${SHORT_UNIT[units].name})`}
          value={form.elevation}
          onChange={(elevation) => setForm({ ...form, elevation })}
          error={checked ? errors.elevation : undefined}
          // Death Valley needs a minus sign, which iOS's numeric pad lacks.
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
        />
        <TypePicker
          kind="flag"
          value={form.typeId}
          onChange={(typeId) => setForm({ ...form, typeId })}
        />
        <Field
          label="Notes"
          multiline
          maxLength={NOTES_LIMIT}
          value={form.notes}
          onChange={(notes) => setForm({ ...form, notes })}
        />
      </Page>
      {asking && (
        <ConfirmDiscard onConfirm={() => setLeaving(asking)} onClose={() => setAsking(undefined)} />
      )}
    </Screen>
  );
}
