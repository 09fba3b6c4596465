import type {NewsItem} from '../types/news';
import {i18n} from './i18n';
import {describeAge} from './phrases';

export function describeNewsAge(item: NewsItem, now: number): string {
  return item.isUndated
    ? i18n.t('news:undated')
    : describeAge(item.publishedAt, now);
}
