/** Records for each account that the parcels which an earlier release saved have been queued. */
export interface UpgradeMarker {
  isSet(uid: string): Promise<boolean>;
  setMarker(uid: string): Promise<void>;
}
