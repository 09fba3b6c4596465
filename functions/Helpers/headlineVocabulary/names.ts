/** Names that mean the brand in a watch feed, with the words that show another sense. */
export const OTHER_SENSES: Record<string, string> = {
  Alpina: 'bmw car ski',
  Angelus: 'prayer pope bell',
  AP: 'news photo reporter exam poll',
  Baltic: 'sea state nation coast cruise amber country region birch',
  Breguet: 'numeral hand overcoil hairspring aircraft',
  Chanel: 'perfume handbag runway coco',
  Citizen: `senior kane science scientist journalism journalist arrest us dual
    global private fellow become naturalised ordinary voter`,
  Dior: 'perfume handbag runway',
  Fossil: 'fuel dinosaur record hunter dial',
  Gucci: 'mane handbag loafer runway',
  'Gérald Genta': 'designed designer inspired',
  GS: 'bmw lexus',
  Hamilton: `lewis alexander linda george laird musical broadway ontario island
    verstappen ferrari mercedes prix f1 jewelers inches county monaco
    silverstone podium`,
  Hermès: 'birkin handbag scarf parcel god',
  Heuer: 'jack',
  Lange: 'jessica dorothea',
  Minerva: 'goddess movement calibre caliber powered',
  Ming: 'dynasty vase porcelain yao emperor',
  Nixon: 'richard president watergate cynthia',
  Omega: '3 6 9 fatty fish oil supplement diet alpha variant',
  Orient: 'express leyton yourself',
  Pulsar: 'star neutron astronomer',
  Swatch: 'group fabric paint colour',
  TAG: 'price team dog name',
  Tiffany: 'blue dial stamped signed turquoise trump',
  Tudor: `house home mansion manor cottage castle palace king queen dynasty era
    period england court architecture mock monarch henry ship igor`,
  VC: 'funding fund firm backed investor startup',
  Vostok: 'lake station rocket capsule',
  Wempe: 'jeweller retailer boutique store x exclusive',
  Zenith: 'its their his her reach bank sun career radio',
};

/** Everyday words, places and surnames, which count only when a title uses them as a brand. */
export const EVERYDAY_NAMES = `Abingdon, AdC, Alba, ALS, Alto, Apple, Ares,
  Armani, Atlantic, Awake, B&R, Ball, Beaufort, Bering, Biver, Boss, Braun,
  Brew, Byrne, Canopy, Celadon, CFB, Clemence, Coach, Concord, CW, Cyrus, Devon,
  Diesel, DUG, Elgin, Epos, Fears, Feynman, Fleming, Garrick, Genus, GO,
  Gorilla, GP, Graham, Guess, Heinrich, Héron, Islander, Isotope, Jaeger, Knot,
  Lemania, Limes, Lip, LV, Marathon, Maserati, MK II, Momentum, Nomadic, Nove,
  NTH, O&W, Orion, Peacock, Prim, Raven, Rebellion, Reservoir, RM, Rotary,
  San Martin, Sandoz, Sea-Gull, Second Hour, Sector, Sherpa, Singer, Smiths,
  Split, Stella, Timor, Titan, Triton, Undone, Vario, Vero, Vertex, Waltham,
  Weiss, Wise, Wren, Zeppelin, Zodiac`;

/** Phrases that hold a brand's or a model's name and mean something else. */
export const FALSE_FRIENDS = `Chinese Zodiac, Zodiac Sign, Lunar Zodiac,
  Led Zeppelin, Big Apple, Daytona Beach, Daytona 500, At Daytona,
  Hours of Daytona, Daytona International, Porsche Carrera, 911 Carrera,
  Carrera Panamericana, Carrera Cup, Big Bang Theory, Speedy Recovery,
  Speedy Delivery, Speedy Service, Speedy Shipping, Crystal Ball, Dragon Ball,
  Golf Ball, Disco Ball, Ball Bearing, Cold Brew, Gorilla Glass, Vin Diesel,
  Ian Fleming, Jean-Claude Biver, London Marathon, City Marathon,
  Boston Marathon, Tokyo Marathon, Santiago Calatrava, Nautilus Shell,
  USS Nautilus, Zenith Of, Citizen Of, Swatch Of`;
