import {Router, type RequestHandler} from 'express';
import {isoOfDay} from '../../lib/Helpers/dayHelper';
import {sampleEuroRates} from '../samples/euroRates';

const HISTORY_DAYS = 90;

function serveRates(mostDays: number, quote: string): RequestHandler {
  return (_request, response) => {
    const days = sampleEuroRates(HISTORY_DAYS, Date.now())
      .slice(0, mostDays)
      .flatMap(({day, perEuro}) => [
        `<Cube time="${isoOfDay(day)}">`,
        ...Object.entries(perEuro).map(
          ([currency, rate]) => `<Cube currency="${currency}" rate="${rate}"/>`,
        ),
        '</Cube>',
      ]);
    response.type('text/xml').send(`<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
<gesmes:subject>Reference rates</gesmes:subject>
<gesmes:Sender><gesmes:name>Sample Central Bank</gesmes:name></gesmes:Sender>
<Cube>${days.join('\n').replaceAll('"', quote)}</Cube>
</gesmes:Envelope>`);
  };
}

/** The European Central Bank's two files, which differ in their quotation marks. */
export function createRatesStandIn() {
  return Router()
    .get('/eurofxref-daily.xml', serveRates(1, "'"))
    .get('/eurofxref-hist-90d.xml', serveRates(HISTORY_DAYS, '"'));
}
