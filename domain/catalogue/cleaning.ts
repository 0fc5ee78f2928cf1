import {addOn, category, chip, estimate, fixed, w} from './builders';
import {none, option, photos, shortText, warn} from './questions';

const upTo = (sqm: number) => w(`Up to ${sqm} sqm`, `Hanggang ${sqm} sqm`);
const STUDIO = chip(w('Studio'), upTo(30));
const ONE_BEDROOM = chip(w('1 bedroom', '1 kuwarto'), upTo(50));
const TWO_BEDROOMS = chip(w('2 bedrooms', '2 kuwarto'), upTo(80));
const THREE_BEDROOMS = chip(w('3 bedrooms', '3 kuwarto'), upTo(120));

export const cleaning = category({
  id: 'cleaning',
  name: w('Home cleaning', 'Linis-bahay'),
  shortName: w('Cleaning', 'Linis'),
  headline: w('Your weekend, handed back.', 'Kami na ang maglilinis, pahinga ka muna.'),
  blurb: w('Your pro brings every tool and supply', 'Dala ng pro ang lahat ng gamit at panlinis'),
  workLabel: w('Cleaning', 'Naglilinis'),
  firstStart: 7 * 60,
  latestEnd: 20 * 60,
  returnHours: null,
  groupLabel: w('Kind', 'Klase'),
  optionLabel: w('Home size', 'Laki ng bahay'),
  defaultVariantId: 'cleaning-regular-1br',
  groups: [
    {
      id: 'regular',
      name: w('Regular', 'Karaniwan'),
      title: w('Regular cleaning', 'Karaniwang linis'),
      hint: w('Floors, bathrooms, kitchen and beds', 'Sahig, banyo, kusina at mga kama'),
      noticeHours: 2,
      rows: [
        fixed('cleaning-regular-studio', STUDIO, 800_00, 120, 200_00),
        fixed('cleaning-regular-1br', ONE_BEDROOM, 1_000_00, 180, 200_00),
        fixed('cleaning-regular-2br', TWO_BEDROOMS, 1_450_00, 240, 200_00),
        fixed('cleaning-regular-3br', THREE_BEDROOMS, 2_100_00, 240, 300_00),
      ],
    },
    {
      id: 'deep',
      name: w('Deep', 'Masinsinan'),
      title: w('Deep cleaning', 'Masinsinang linis'),
      hint: w('For built-up dirt, or moving in or out', 'Para sa naipong dumi, o kapag lilipat'),
      noticeHours: 24,
      rows: [
        fixed('cleaning-deep-studio', STUDIO, 1_800_00, 180),
        fixed('cleaning-deep-1br', ONE_BEDROOM, 2_400_00, 240),
        fixed('cleaning-deep-2br', TWO_BEDROOMS, 3_300_00, 330),
        fixed('cleaning-deep-3br', THREE_BEDROOMS, 4_400_00, 420),
      ],
    },
    {
      id: 'renovation',
      name: w('After renovation', 'Bagong renovate'),
      title: w('Cleaning after renovation', 'Linis ng bagong renovate'),
      hint: w(
        'For cement dust and paint specks',
        'Para sa alikabok ng semento at talsik ng pintura',
      ),
      noticeHours: 24,
      rows: [estimate('cleaning-renovation', [3_000_00, 9_000_00], 480)],
    },
  ],
  addOns: [
    addOn('dishwashing', w('Dishwashing', 'Hugas-pinggan'), 200_00, 30, {
      covers: w('One full sink, pots included', 'Isang punong lababo, kasama ang kaldero'),
    }),
    addOn('home-disinfection', w('Home disinfection', 'Disimpeksiyon ng bahay'), 500_00, 30, {
      covers: w(
        'Hard surfaces; children and pets stay out until dry',
        'Matitigas na ibabaw; ilayo muna ang bata at alaga hanggang matuyo',
      ),
    }),
    addOn(
      'cleaning-towels-bedding',
      w('Towel and bedding laundry', 'Laba ng tuwalya at sapin'),
      250_00,
      20,
      {
        covers: w(
          'One load in your machine, hung to dry',
          'Isang salang sa washing machine mo, isasampay',
        ),
      },
    ),
    addOn('inside-fridge', w('Inside the fridge', 'Loob ng ref'), 250_00, 30, {
      covers: w('One fridge, already defrosted', 'Isang ref na na-defrost na'),
    }),
    addOn('grease-trap', w('Grease trap', 'Linis ng grease trap'), 350_00, 30, {
      covers: w(
        'One under-sink trap, emptied and scrubbed',
        'Isang trap sa ilalim ng lababo, aalisan ng laman at kukuskusin',
      ),
    }),
  ],
  questions: [
    {
      id: 'entry',
      type: 'one',
      label: w('Getting in', 'Pagpasok'),
      prompt: w('How will the pro get in?', 'Paano makakapasok ang pro?'),
      defaultOptionId: 'home',
      options: [
        option('home', w("I'll be home", 'Nasa bahay ako')),
        option('someone-else', w('Someone else will', 'May ibang tao sa bahay')),
        option(
          'key',
          w('Key at the lobby', 'Nasa lobby ang susi'),
          warn(
            'The building may want written permission before it hands over the key.',
            'Baka humingi ang building ng authorization letter bago ibigay ang susi.',
          ),
        ),
      ],
    },
    {
      id: 'pets',
      type: 'many',
      label: w('Pets', 'Alaga'),
      prompt: w('Any pets?', 'May alagang hayop ba?'),
      defaultOptionId: 'none',
      options: [
        none(),
        {id: 'dog', label: w('Dog', 'Aso'), onOffer: w('Has a dog', 'May aso')},
        {id: 'cat', label: w('Cat', 'Pusa'), onOffer: w('Has a cat', 'May pusa')},
        {id: 'other', label: w('Other', 'Iba pa'), onOffer: w('Has other pets', 'May ibang alaga')},
      ],
    },
    shortText(
      'priorities',
      w('Priorities', 'Uunahin'),
      w('What comes first, and what needs care?', 'Ano ang uunahin, at ano ang dapat ingatan?'),
      w(
        'Marble, wood floors, no bleach, a room to skip',
        'Marmol, sahig na kahoy, bawal ang bleach, kuwartong lalaktawan',
      ),
    ),
    photos(w('Show us the problem spots', 'Ipakita ang mga dapat tutukan')),
  ],
  included: [
    w('Dusting, floors and bathrooms', 'Punas ng alikabok, linis ng sahig at banyo'),
    w('Sink, hob and counters', 'Lababo, kalan at counter'),
    w('Beds made and rubbish taken out', 'Ayos ng kama at tapon ng basura'),
    w(
      'Deep adds grout, limescale, range hood, inner window glass and emptied cabinets',
      'Dagdag sa Masinsinan: grout, mantsa ng tubig, range hood, loob ng bintana at mga cabinet na walang laman',
    ),
    w(
      'After renovation adds cement dust and paint specks',
      'Dagdag sa Bagong renovate: alikabok ng semento at talsik ng pintura',
    ),
  ],
  notIncluded: [
    w('Outer window glass', 'Labas ng salamin ng bintana'),
    w('Anything beyond a stepladder', 'Hindi abot ng maliit na hagdan'),
    w('Heavy lifting or hauling debris', 'Pagbubuhat ng mabigat o paghahakot ng debris'),
    w('Pest control', 'Pagpuksa ng peste'),
    w('Sofa or mattress shampoo', 'Pag-shampoo ng sofa o kutson'),
  ],
  prepare: [
    w('Have water and power on', 'Siguraduhing may tubig at kuryente'),
    w('Put valuables away', 'Itabi ang mahahalagang gamit'),
    w('Secure your pets', 'Ikulong o itali muna ang mga alaga'),
    w('Leave fresh sheets out', 'Ilabas ang malilinis na sapin'),
  ],
  proBrings: [
    w('Vacuum, mop and stepladder', 'Vacuum, mop at maliit na hagdan'),
    w('Cleaning agents and bin bags', 'Mga panlinis at garbage bag'),
    w('Separate bathroom and kitchen cloths', 'Magkahiwalay na basahan sa banyo at kusina'),
  ],
  goodToKnow: [
    w(
      'If your rooms and floor area point to different sizes, book the larger.',
      'Kung hindi tugma ang bilang ng kuwarto at sukat ng bahay, piliin ang mas malaki.',
    ),
    w(
      'A home larger than booked gets the booked time, with your priorities first.',
      'Kung mas malaki ang bahay kaysa sa na-book, hindi madadagdagan ang oras at uunahin ang mga bilin mo.',
    ),
    w(
      'For Deep, After renovation and 3 bedrooms, your pro brings one teammate and names them in chat.',
      'Sa Masinsinan, Bagong renovate at 3 kuwarto, may isang kasama ang pro na ipapakilala niya sa chat.',
    ),
  ],
  checklist: [
    w('Walk through and agree priorities', 'Libutin ang bahay at pag-usapan ang uunahin'),
    w('Send photos of existing damage in chat', 'I-chat ang litrato ng mga dati nang sira'),
    w('Never mix bleach with other agents', 'Huwag ihalo ang bleach sa ibang panlinis'),
    w('Finish the add-ons', 'Tapusin ang mga add-on'),
    w('Check taps and windows', 'Tingnan kung sarado ang mga gripo at bintana'),
    w('Walk through again, or send photos', 'Libutin ulit, o magpadala ng mga litrato'),
    w('Return the key', 'Isauli ang susi'),
  ],
});
