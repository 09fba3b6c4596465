import {isUtf8} from 'node:buffer';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join, parse} from 'node:path';
import {detectFeed} from 'feedsmith';
import {hashOf} from '../../functions/Helpers/hashHelper';
import type {NewsType} from '../../types/news';

function guessType(text: string): NewsType {
  if (text.includes('<yt:videoId>')) {
    return 'video';
  }
  return /<link[^<]*(\/threads\/|viewtopic|showthread|reddit\.com\/r\/)|xmlns:discourse/.test(
    text,
  )
    ? 'forum'
    : 'article';
}

/** The feed files of a folder, each as a source. Other files are passed over. */
export function readFeedFolder(folder: string) {
  if (!statSync(folder, {throwIfNoEntry: false})?.isDirectory()) {
    throw new Error(`There is no folder at ${folder}.`);
  }
  const files = readdirSync(folder, {withFileTypes: true})
    .filter(entry => !entry.isDirectory())
    .flatMap(({name}) => {
      const read = () => readFileSync(join(folder, name));
      const bytes = read();
      const text = bytes.toString().trimStart();
      if (!/\.(xml|rss|atom|rdf)$/i.test(name) && !detectFeed(text)) {
        return [];
      }
      // A saved file has lost the header that named its charset.
      const needsCharset = !isUtf8(bytes) && !/<\?xml[^>]*encoding/.test(text);
      return {
        id: hashOf(name),
        name: parse(name).name.slice(0, 100),
        type: guessType(text),
        contentType: `text/xml${needsCharset ? '; charset=iso-8859-1' : ''}`,
        read,
      };
    });
  if (files.length === 0) {
    throw new Error(`There are no feed files in ${folder}.`);
  }
  return files;
}
