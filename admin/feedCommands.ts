import {InvalidArgumentError, type Command} from 'commander';
import {readFeed, type FeedOrigin} from '../functions/Helpers/feedHelper';
import {webAddress} from '../functions/Helpers/feedMarkupHelper';
import {printRows} from './printRows';
import {readInputFile} from './readInputFile';

function parseFeedUrl(text: string) {
  const address = webAddress(text);
  if (!address) {
    throw new InvalidArgumentError('It must be an http or https address.');
  }
  return address;
}

function parseCharset(name: string) {
  try {
    return new TextDecoder(name).encoding;
  } catch {
    throw new InvalidArgumentError('No encoding has that name.');
  }
}

async function printFeed(file: string, origin: FeedOrigin) {
  printRows(
    readFeed(await readInputFile(file), origin).map(entry => ({
      file,
      title: entry.title,
      url: entry.url,
      publishedAt: entry.publishedAt && new Date(entry.publishedAt),
      thumbnailUrl: entry.thumbnailUrl,
      videoId: entry.videoId,
    })),
  );
}

export function addFeedCommands(program: Command) {
  program
    .command('check-feed')
    .description('print each item of saved feeds as ingestion reads it')
    .argument('<files...>', 'RSS, Atom, RDF or JSON Feed files')
    .option(
      '--feed-url <url>',
      'where the feed was fetched, for relative links',
      parseFeedUrl,
    )
    .option(
      '--charset <name>',
      'the charset in its Content-Type header',
      parseCharset,
    )
    .action(async (files: string[], origin: FeedOrigin) => {
      for (const file of files) {
        await printFeed(file, origin).catch((error: Error) => {
          console.error(`${file}: ${error.message}`);
          process.exitCode = 1;
        });
      }
    });
}
