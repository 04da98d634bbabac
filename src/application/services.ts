import type { AccountAdapters, AccountServices } from './account/account-services';
import type { ChatServices } from './chat/chat-services';
import type { CoreAdapters, CoreServices } from './core/core-services';
import type { ExportAdapters } from './export/export-services';
import type { FieldAdapters, FieldServices } from './field/field-services';
import type { LandServices } from './land/land-services';
import type { LayerServices } from './layer/layer-services';
import type { MapAdapters, MapServices } from './map/map-services';
import type { OfflineServices } from './offline/offline-services';
import type { PlanServices } from './plan/plan-services';
import type { ProjectAdapters, ProjectServices } from './project/project-services';
import type { SearchServices } from './search/search-services';
import type { SyncServices } from './sync/sync-service';

/** The intersection of `Groups`. If two share a member name, it has no members but that name. */
type MergeDisjoint<Groups, Merged = unknown> = Groups extends [infer Group, ...infer OtherGroups]
  ? [keyof Group & keyof Merged] extends [never]
    ? MergeDisjoint<OtherGroups, Merged & Group>
    : { duplicateMemberName: keyof Group & keyof Merged }
  : Merged;

type FeatureAdapterGroups = [
  AccountAdapters,
  ProjectAdapters,
  MapAdapters,
  FieldAdapters,
  ExportAdapters,
];

/** Every port. An entry point constructs these. */
export type Adapters = MergeDisjoint<[CoreAdapters, ...FeatureAdapterGroups]>;

/** The adapters, and the stores and queues that `createServices` builds on them. */
export type Services = MergeDisjoint<
  [
    CoreServices,
    ...FeatureAdapterGroups,
    AccountServices,
    ChatServices,
    ProjectServices,
    SyncServices,
    OfflineServices,
    LandServices,
    PlanServices,
    SearchServices,
    LayerServices,
    MapServices,
    FieldServices,
  ]
>;
