export type NewsRoutes = {
  NewsDetail: {itemId: string};
  NewsSearch: {brandId?: string; referenceId?: string} | undefined;
  NewsSources: undefined;
  SavedNews: undefined;
};
