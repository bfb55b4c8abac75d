import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app/context';
import { DownloadTool } from '@/components/areas/DownloadTool';
import { StripTool } from '@/components/areas/StripTool';
import { FlagSheet } from '@/components/flags/FlagSheet';
import { FollowTool } from '@/components/follow/FollowTool';

import { RecordSheet } from '@/components/recording/RecordSheet';
import { MeasureTool } from '@/components/routes/MeasureTool';
import { PlanTool } from '@/components/routes/PlanTool';
import { PlaceSheet } from '@/components/search/PlaceSheet';
import { SearchSheet } from '@/components/search/SearchSheet';
import { TrailEditor } from '@/components/trails/TrailEditor';
import { TrailSheet } from '@/components/trails/TrailSheet';
import { keyOf, type Tool } from '@/lib/map/tools';
import { LayersSheet } from './LayersSheet';
import { ToolContext } from './MapSheet';
import { MenuDrawer } from './MenuDrawer';

export function ToolSheets() {
  const stack = useStore(useApp().tools.state);
  return stack.map((tool, index) => (
    <OpenTool key={keyOf(tool)} tool={tool} onTop={index === stack.length - 1} />
  ));
}

function OpenTool({ tool, onTop }: { tool: Tool; onTop: boolean }) {
  const { tools } = useApp();
  const close = useCallback(() => tools.close(tool.kind), [tools, tool.kind]);
  return (
    <ToolContext value={useMemo(() => ({ onTop, close }), [onTop, close])}>
      <ToolView tool={tool} />
    </ToolContext>
  );
}

function ToolView({ tool }: { tool: Tool }) {
  const { state } = useApp().library;
  const flag = useStore(state, ({ flags }) =>
    'flagId' in tool ? flags.get(tool.flagId) : undefined,
  );
  const trail = useStore(state, ({ trails }) =>
    'trailId' in tool ? trails.get(tool.trailId) : undefined,
  );
  switch (tool.kind) {
    case 'menu':
      return <MenuDrawer />;
    case 'layers':
      return <LayersSheet />;
    case 'search':
      return <SearchSheet />;
    case 'place':
      return <PlaceSheet place={tool.place} />;
    case 'flag':
      return flag && <FlagSheet flag={flag} />;
    case 'trail':
      return trail && <TrailSheet key={trail.trackId} trail={trail} tappedAt={tool.tappedAt} />;
    case 'strip':
      return trail && <StripTool trail={trail} />;
    case 'editTrail':
      return trail && <TrailEditor trail={trail} isNew={tool.isNew} />;
    case 'follow':
      return <FollowTool />;
    case 'record':
      return <RecordSheet />;
    case 'measure':
      return <MeasureTool />;
    case 'plan':
      return <PlanTool />;
    case 'download':
      return <DownloadTool />;
  }
}
