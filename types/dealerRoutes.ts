export type DealerRoutes = {
  Dealers: {brandId?: string} | undefined;
  /** Each value opens the next level. */
  DealerBrowse:
    | {brandId?: string; country?: string; townId?: string}
    | undefined;
  DealerDetail: {dealerId: string};
};
