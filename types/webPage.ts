export interface WebPageProps {
  source: {uri: string} | {html: string; baseUrl: string};
}
