import {addOn, category, chip, fixed, idsIn, w, type Group} from './builders';
import {block, health, option, THERAPIST, warn} from './questions';

const common = {title: w('Waxing', 'Wax'), noticeHours: 3};

const upperBody: Group = {
  ...common,
  id: 'upper-body',
  name: w('Upper body', 'Itaas ng katawan'),
  rows: [
    fixed('waxing-underarms', chip(w('Underarms', 'Kilikili')), 400_00, 30),
    fixed('waxing-full-arms', chip(w('Full arms', 'Buong braso')), 650_00, 45),
    fixed('waxing-chest-or-back', chip(w('Chest or back', 'Dibdib o likod')), 800_00, 45),
  ],
};
const legs: Group = {
  ...common,
  id: 'legs',
  name: w('Legs', 'Binti'),
  rows: [
    fixed('waxing-half-legs', chip(w('Half legs', 'Tuhod pababa')), 600_00, 45),
    fixed('waxing-full-legs', chip(w('Full legs', 'Hita at binti')), 950_00, 60),
  ],
};
const bikini: Group = {
  ...common,
  id: 'bikini',
  name: w('Bikini'),
  rows: [
    fixed('waxing-bikini-line', chip(w('Bikini line')), 600_00, 30),
    fixed('waxing-brazilian', {option: w('Brazilian'), name: w('Brazilian wax')}, 1_100_00, 60),
  ],
};

const WAX_OR_THREAD = {covers: w('Wax or thread', 'Wax o threading')};
const ASK_A_DOCTOR = warn(
  "With this condition, waxing needs a doctor's advice first.",
  'Sa kondisyong ito, kailangan muna ng payo ng doktor bago magpa-wax.',
);

export const waxing = category({
  id: 'waxing',
  name: w('Waxing', 'Pagpapa-wax'),
  shortName: w('Waxing', 'Wax'),
  headline: w('Smooth skin behind your own door.', 'Kinis na pribado, sa sarili mong bahay.'),
  blurb: w('A new spatula for every dip', 'Bagong spatula sa bawat sawsaw'),
  workLabel: w('Waxing', 'Nagwa-wax'),
  firstStart: 9 * 60,
  latestEnd: 21 * 60,
  returnHours: null,
  groupLabel: w('Area', 'Bahagi'),
  optionLabel: w('Coverage', 'Sakop'),
  defaultVariantId: 'waxing-underarms',
  groups: [upperBody, legs, bikini],
  addOns: [
    addOn('extra-underarms', w('Add underarms', 'Dagdag na kilikili'), 250_00, 15, {
      covers: w('Both underarms', 'Magkabilang kilikili'),
      variantIds: idsIn(upperBody, legs, bikini).filter(id => id !== 'waxing-underarms'),
    }),
    addOn('extra-half-legs', w('Add half legs', 'Dagdag na binti'), 450_00, 30, {
      covers: w('Knee to ankle', 'Mula tuhod hanggang bukung-bukong'),
      variantIds: idsIn(upperBody, bikini),
    }),
    addOn('eyebrows', w('Eyebrows', 'Kilay'), 200_00, 15, WAX_OR_THREAD),
    addOn('upper-lip', w('Upper lip', 'Itaas ng labi'), 150_00, 10, WAX_OR_THREAD),
  ],
  questions: [
    health([
      option(
        'isotretinoin',
        w('Isotretinoin in the past 6 months', 'Isotretinoin nitong nakaraang 6 na buwan'),
        block(
          'After isotretinoin, wax can tear the skin. Book 6 months after your last dose.',
          'Puwedeng matuklap ng wax ang balat dahil sa isotretinoin. Mag-book 6 na buwan matapos ang huling inom.',
        ),
      ),
      option(
        'sunburn',
        w('Sunburn, rash or broken skin in the area', 'Sunburn, pantal o sugat sa iwa-wax'),
        block(
          'Wax can tear sore or broken skin. Book once it has healed.',
          'Puwedeng matuklap ng wax ang balat na mahapdi o may sugat. Mag-book kapag magaling na.',
        ),
      ),
      option(
        'retinoid',
        w(
          'Retinoid, peel or laser on the area in the past 2 weeks',
          'Retinoid, peeling o laser sa iwa-wax nitong nakaraang 2 linggo',
        ),
        block(
          'Wax can tear freshly treated skin. Book 2 weeks after your last treatment.',
          'Puwedeng matuklap ng wax ang balat na bagong treat. Mag-book 2 linggo matapos ang huling treatment.',
        ),
      ),
      option(
        'wax-allergy',
        w('Wax or resin allergy', 'Allergy sa wax o resin'),
        warn(
          'Resin-free sugar wax only, with its ingredients checked first.',
          'Sugar wax lang na walang resin, at susuriin muna ang mga sangkap.',
        ),
      ),
      option(
        'diabetes',
        w('Diabetes or blood thinners', 'Diabetes o gamot na pampalabnaw ng dugo'),
        ASK_A_DOCTOR,
      ),
      option('pregnant', w('Pregnant', 'Buntis'), ASK_A_DOCTOR),
    ]),
    THERAPIST,
    {
      id: 'wax',
      type: 'one',
      label: w('Wax'),
      prompt: w('Which wax?', 'Anong wax ang gusto mo?'),
      defaultOptionId: 'any',
      options: [
        option('any', w('Let the pro choose', 'Bahala na ang pro')),
        option('warm', w('Warm wax')),
        option('sugar', w('Cold sugar wax')),
      ],
    },
    {
      id: 'last-shave',
      type: 'one',
      label: w('Last shave', 'Huling ahit'),
      prompt: w('When did you last shave or wax?', 'Kailan ka huling nag-ahit o nagpa-wax?'),
      defaultOptionId: 'long-ago',
      options: [
        option(
          'long-ago',
          w('Over 2 weeks ago, or never', 'Lampas 2 linggo na, o hindi pa kailanman'),
        ),
        option(
          'recently',
          w('More recently', 'Kamakailan lang'),
          warn(
            'Wax needs about 6 mm of hair to grip, so shorter hair may stay.',
            'Kailangan ng mga 6 mm na buhok para kumapit ang wax, kaya baka maiwan ang mas maikli.',
          ),
        ),
      ],
    },
  ],
  included: [
    w('Cleansing and waxing', 'Paglilinis ng balat at pag-wax'),
    w('Tweezing strays', 'Pagbunot ng natirang buhok'),
    w('Soothing gel', 'Gel na pampaginhawa'),
  ],
  notIncluded: [
    w('Lightening or laser', 'Pagpapaputi o laser'),
    w('Digging out ingrown hair', 'Pagsungkit ng ingrown na buhok'),
    w('Waxing over moles', 'Pag-wax sa ibabaw ng nunal'),
  ],
  prepare: [
    w('Shower, and skip lotion and deodorant', 'Maligo, at huwag mag-lotion o deodorant'),
    w('Use no scrubs for 2 days before', 'Huwag mag-scrub 2 araw bago ang schedule'),
    w(
      'Ready a cool, private room with a bed and a socket',
      'Maghanda ng malamig at pribadong kuwartong may kama at saksakan',
    ),
  ],
  proBrings: [
    w('Warm wax, sugar wax and a warmer', 'Warm wax, sugar wax at pampainit'),
    w('Single-use spatulas and strips', 'Disposable na spatula at strip'),
    w('Single-use bed cover and underwear', 'Disposable na sapin sa kama at underwear'),
  ],
  goodToKnow: [
    w('Waxing is for adults only.', 'Para lang sa 18 pataas ang pagpapa-wax.'),
    w(
      'For more than one area, pick the main one and add the rest.',
      'Kung higit sa isang bahagi, piliin ang pangunahin at gawing add-on ang iba.',
    ),
    w(
      'Afterwards, avoid the sun, the pool and the gym for 24 hours.',
      'Pagkatapos, umiwas sa araw, pool at gym nang 24 oras.',
    ),
  ],
  checklist: [
    w(
      'Go over the health answers for every area, face included',
      'Balikan ang mga sagot sa kalusugan para sa bawat bahagi, pati mukha',
    ),
    w('Confirm areas and consent', 'Kumpirmahin ang mga bahagi at ang pahintulot'),
    w('Test the heat and a small patch', 'Subukan muna ang init at sa maliit na bahagi'),
    w('Use a new spatula for each dip', 'Gumamit ng bagong spatula sa bawat sawsaw'),
    w('Advise no sun, pool or gym for 24 hours', 'Ibilin: iwas sa araw, pool at gym nang 24 oras'),
  ],
});
