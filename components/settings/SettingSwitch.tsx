import { useApp, useSetting } from '@/components/app/context';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

interface Props {
  setting: 'backgroundGps' | 'downloadedOnly' | 'showAreaOutlines' | 'showUtmGrid';
  title: string;
  subtitle?: string;
  icon?: IconName;
}

export function SettingSwitch({ setting, ...row }: Props) {
  const { settings } = useApp();
  const on = useSetting(setting);
  return (
    <Row
      {...row}
      role="switch"
      checked={on}
      onPress={() => settings.setState({ [setting]: !on })}
    />
  );
}
