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
  ref reference review right s same say see set seven she should show since
  six so some something special still such t take than that the their them then
  there these they thing this those three through time to today too trio try turn
  two under until up upon us use value variant ve version versus very via video vs
  want was way we week well were what when where which while who why will with
  within without won would x year yet you your`;

/** Everyday English and the press's stock phrases: weaker evidence than a name. */
export const COMMON_WORDS = `absolutely accent accessible achieve across act
  action actually adopt adventure affordable age ago aim air alternative amazing
  ambitious america american answer anyone anything appeal appear apply approach
  archive arguably argue arrival arrive art artist ask attempt attention
  attractive award bad balance bargain base battle beat beautiful beauty begin
  beginner believe beloved bet big bigger biggest birth birthday bit blend boast
  bold book boost born bottom box break bridge bright brighten brilliant british
  budget build built business buy buyer capture car care carry casual catalog
  catch celebration celebrity century challenge chance change channel chapter
  character charm cheap check chinese choice choose city claim class classic
  classical clean clever collect collector colour colourful colourway combine
  comeback comfort compact compare compete complete complex complicated
  complication concept confirm conquer consider contemporary continue contrast
  convince cool coolest core cost count country cover craft craftsmanship crazy
  create creation creative cross crowd crown crystal cult culture current custom
  customer cut daily dare dark date dazzling deal dealer decade dedicated deep
  deeper defend define definitely delight demand deserve design designer despite
  detail develop different direction discover display distinctive ditch dominate
  double dream drive duo early earn easy echo edge editor effect eight elegance
  elegant elevate else embrace emerge end engine enhance enjoy enough enter
  enthusiast entire entirely entry era essential europe european event everyday
  everyone evoke evolution evolve excellent exceptional excite exciting expect
  expensive experience expert explain explore expression extra extreme eye face
  fact fair fall familiar family famous fan far fashion fast favour favourite
  feel felt fill film final find fine finest finish fit flagship flair flex fly
  focus follow force forget forgotten form formula forward found founder free
  french friday friend fun function functional fuse future gain game gear gem
  generation german gift global glow gorgeous grab grail grand great greatest
  ground group grow growth half hand handsome happen happy hard head heart heavy
  help heritage hero hidden high highlight hint historic hit hold holiday home
  hope horological hot hour house hue huge hundred icon iconic idea ignore
  imagine important impossible impression impressive improve include incredible
  independent indie industry inject innovation innovative inspiration inspire
  instantly instead interest international investment issue italian japan
  japanese jeweller jewellery job join journey joy key kick kind king lack land
  large later lead lean learn leave left legacy legend legendary less level life
  lift light lightweight list little local long lose lost love lover low lower
  luxury machine magic main maintain major maker man manufacture market marry
  master masterpiece match material matter mean men merge metal mid milestone
  million mind mini minimalist minute miss mission mix modern modernise moment
  monday money month morning motion move nail name natural nature near nearly
  nice night nine nobody nod note nothing novelty number obsession old open
  opinion option order original outshine overlooked owner pack part partnership
  party past pay people performance perhaps permanent personal pick place plan
  play playful point pop popular possible possibly power powerful practical
  precious precision premium pretty preview pro probably problem produce product
  production professional project promise proper prove provide public pure push
  quality question quiet quietly quite race radical raise rare rather reach read
  ready real reason recall recap receive recent record recreate redefine
  redesign refine reflect reinterpret reinterpretation remain remake remarkable
  remember render renew replace report rest restore result retail retailer
  rethink retro revival reward rework rewrite rich ride rise rival road robust
  roll room root round roundup rugged rule run salute saturday save scene score
  season second secret seek seem seen select sell send sense series serious
  seriously serve service settle shade shake shape share sharp shift shine shop
  short showcase side sign signal signature simple simply single size sleek slim
  slimmer small smaller smart sneak soar soft sold solid solve someone soon
  sound space spark speak spin spirit sporty spot spotlight spring stand
  standard star start state statement stay steal step stop story strike strip
  strong study stun stunning style stylish subtle success suit summer sunday
  super sure surprise surprisingly swap sweet swiss switzerland tackle talk tap
  target taste tease tech technical technology tell ten test texture thin think
  thinnest third though thought throw thursday tick timeless together tone tool
  top totally touch tough tour toward trade tradition traditional transform
  travel treat treatment trend tribute trip true truly trust tuesday tweak twist
  type uk ultimate ultra underrated understand unexpected unique unite unleash
  unlock unusual usa verdict vibe vibrant view vintage vision visit wait walk
  warm wear wearable wednesday weekend weekly weird welcome whether whole wide
  wild win winner winter woman women wonder word wore work world worn worth
  worthy wrap wrong young`;

/** A member's question, sale or show-and-tell, or a comparison, which reports no event. */
export const CHATTER = new RegExp(
  [
    /^(my|i|im|help|need|should i|which|anyone|does anyone|has anyone|just (got|bought|picked)|finally (got|bought)|show (us|me|your)|post your|sold)\b/,
    /\b(fs|fsot|wts|wtb|wtt|wruw|sotc|nwa|for sale|legit check|real or fake|advice|please help|are you wearing|(on|for|with|about) my|incoming thread|owners (club|thread))\b/,
    /\b(vs|versus|head to head|which (one )?(would|should|do|is))\b/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
);
