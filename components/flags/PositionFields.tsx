import { View } from 'react-native';
import { Choice, optionsOf } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { LAYOUT } from '@/components/ui/theme';
import type { PositionForm } from './usePositionForm';

const HEMISPHERES = [
  { value: false, label: 'Northern' },
  { value: true, label: 'Southern' },
];

export function PositionFields({ form }: { form: PositionForm }) {
  const field = (name: 'lat' | 'lon' | 'zone' | 'easting' | 'northing', label: string) => (
    <View style={LAYOUT.fill}>
      <Field
        label={label}
        value={form.text[name]}
        onChange={(text) => form.change(name, text)}
        error={form.errors[name]}
        keyboardType={
          name === 'easting' || name === 'northing' ? 'decimal-pad' : 'numbers-and-punctuation'
        }
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </View>
  );

  return (
    <View style={LAYOUT.stack}>
      <Choice
        label="Position (WGS84)"
        labelAt="above"
        options={optionsOf({ degrees: 'Lat/Lon', utm: 'UTM' })}
        value={form.mode}
        onChange={form.switchTo}
      />
      {form.mode === 'degrees' ? (
        <View style={LAYOUT.columns}>
          {field('lat', 'Latitude')}
          {field('lon', 'Longitude')}
        </View>
      ) : (
        <>
          <View style={LAYOUT.columns}>
            {field('zone', 'Zone')}
            <View style={LAYOUT.fill}>
              <Choice
                label="Hemisphere"
                labelAt="above"
                options={HEMISPHERES}
                value={form.text.southern}
                onChange={(southern) => form.change('southern', southern)}
              />
            </View>
          </View>
          <View style={LAYOUT.columns}>
            {field('easting', 'Easting')}
            {field('northing', 'Northing')}
          </View>
        </>
      )}
    </View>
  );
}
