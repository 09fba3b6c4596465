export type DealerRoutes = {
  Dealers: {brandId?: string} | undefined;
  DealerBrowse: {brandId?: string; country?: string} | undefined;
  DealerDetail: {dealerId: string};
};
