// Plurals, -ed and -ing forms and American spellings follow from these.

/** What a brand does in a headline. */
export const LAUNCH_VERBS = `add announce bring celebrate collaborate debut
  deliver drop expand extend give honour introduce launch mark offer partner
  present refresh reimagine reinvent reissue relaunch release return reveal
  revamp revisit revive shrink team unveil update upgrade`;

/** Words that say nothing about which story a headline tells. */
export const FILLER_WORDS = `${LAUNCH_VERBS}
  a about after again against ahead all almost along already also always am among
  an another any are aren around as at away back be because become been before
  behind being best better between beyond both brand but by call came can cannot
  case close closer co collab collaboration collection come company could d day
  depth did didn do does doesn don done down during each edition editorial even
  ever every everything exclusive feature few finally first five for four from
  fresh full further get go goes going gone good got had has have he her here him
  his how i if in insider inside into introduction is isn it its just keep know
  last latest let like limited line lineup live ll look lot m made make many may
  me meet might model more most much must my need never new newest newly news next
  no not now of off official officially on once one only onto or other our out
  over own pair perfect photo pic piece plus proposition put quick range re really
  ref reference review right s same say see series set seven she should show since
  six so some something special still such t take than that the their them then
  there these they thing this those three through time to today too trio try turn
  two under until up upon us use value variant ve version versus very via video vs
  want was way we week well were what when where which while who why will with
  within without won would x year yet you your`;

/** Everyday English and the press's stock phrases: weaker evidence than a name. */
export const COMMON_WORDS = `accent accessible act action actually adventure
  affordable age ago air alternative amazing ambitious america american answer
  appeal apply approach archive arrive art artist ask attention attractive award
  bad balance bargain base battle beat beautiful beauty begin beginner believe
  beloved bet big bigger biggest birth birthday bit blend bold book boost born
  bottom box break bright brilliant british budget build built business buy buyer
  capture car care carry casual catalog catch celebration celebrity century chance
  change chapter character charm cheap check chinese choice choose city class
  classic classical clean clever collect collector colour colourful colourway
  combine comeback comfort compact compare complete complex complicated
  complication concept consider contemporary continue cool coolest core cost count
  country cover craft craftsmanship crazy create creation creative cross crowd
  crown crystal cult culture current custom customer cut daily dare dark date deal
  dealer decade dedicated deep deeper define demand design designer detail develop
  different direction discover display distinctive double dream drive duo early
  earn easy edge editor effect eight elegance elegant elevate else embrace end
  engine enjoy enough enter enthusiast entry era essential europe european event
  everyday everyone evolution evolve excellent exceptional exciting expect
  expensive experience expert explain explore expression extra extreme eye face
  fact fair fall familiar family famous fan far fashion fast favourite feel felt
  film final find fine finest finish fit flagship flair fly focus follow force
  forget forgotten form formula forward found founder free french friday friend
  fun function functional future game gear gem generation german gift global glow
  grail grand great greatest ground group grow growth half hand handsome happen
  happy hard head heart heavy help heritage hero hidden high highlight historic hit
  hold holiday home hope horological hot hour house hue huge hundred icon iconic
  idea important impression impressive improve include incredible independent indie
  industry innovation innovative inspiration inspire interest international
  investment issue italian japan japanese jewellery jeweller job join journey joy key
  kind king land large later lead learn leave left legacy legend legendary less
  level life light lightweight list little local long lost love lover low lower
  luxury machine magic main maintain major maker man manufacture market master
  masterpiece match material matter mean men metal mid milestone million mind mini
  minimalist minute miss mission mix modern moment monday money month morning motion
  move name natural nature near nearly nice night nine nod note nothing novelty
  number old open opinion option order original owner pack part partnership party
  past pay people performance permanent personal pick place plan play playful
  point pop popular possible power powerful practical precious precision premium
  pretty preview pro probably problem produce product production professional
  project proper prove public pure push quality question quiet quietly race radical
  raise rare reach read ready real reason recap receive recent record redefine
  redesign refine remain remarkable remember report rest result retail retailer
  retro revival rich ride rise rival road robust roll room root round roundup rugged
  rule run saturday scene season second secret seem seen select sell send sense
  serious service shade shape share sharp shift shine shop short side sign signature
  simple single size sleek slim slimmer small smaller smart soft sold solid soon
  sound space speak spin spirit sporty spot spotlight spring stand standard star
  start state statement stay steal step stop story strike strong stunning style
  stylish subtle success summer sunday super sure surprise surprisingly sweet swiss
  switzerland talk taste tech technical technology tell ten test texture thin think
  thinnest third thought thursday timeless together tone tool top touch tough tour
  tradition traditional transform travel treat treatment trend tribute trip true
  truly tuesday twist type uk ultimate ultra underrated understand unexpected unique
  unusual usa vibe vibrant view vintage vision visit wait walk warm wear wearable
  wednesday weekend weekly weird welcome whole wide wild win winner winter woman
  women wonder word wore work world worn worth worthy wrong young`;

/** A member's question, sale or show-and-tell, which reports nothing. */
export const CHATTER = new RegExp(
  [
    /^(my|i|im|help|need|should i|which|anyone|does anyone|has anyone|just (got|bought|picked)|finally (got|bought)|show (us|me|your)|post your|sold)\b/,
    /\b(fs|fsot|wts|wtb|wtt|wruw|sotc|nwa|for sale|legit check|real or fake|advice|please help|are you wearing|(on|for|with|about) my|incoming thread|owners (club|thread))\b/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
);
