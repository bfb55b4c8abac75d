import { useLibrary } from '@/components/app/context';
import { Screen } from '@/components/ui/Screen';
import { Loading, StateView } from '@/components/ui/StateView';

/** Stands in for a screen whose flag has not been read yet, or is gone. */
export const MissingFlag = ({ title }: { title: string }) => (
  <Screen title={title}>
    {useLibrary('ready') ? (
      <StateView
        icon="flag-outline"
        title="No such flag"
        message="It may have been deleted. Go back and choose another."
      />
    ) : (
      <Loading label="Reading your flags…" />
    )}
  </Screen>
);
