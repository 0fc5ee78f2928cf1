import {addOn, category, chip, fixed, w} from './builders';
import {block, health, option, shortText, THERAPIST, warn} from './questions';

const session = (id: string, price: number, minutes: number) =>
  fixed(id, chip(w(`${minutes} min`)), price, minutes);

const GENTLE_ONLY = [
  warn(
    "This condition needs a doctor's advice first. Light pressure only, and no stretches.",
    'Kailangan muna ng payo ng doktor sa kondisyong ito. Magaang diin lang, at walang stretching.',
  ),
  block(
    "Hot stones aren't safe with this condition. Remove Hot stones to book your massage.",
    'Hindi ligtas ang mainit na bato sa kondisyong ito. Alisin ang Mainit na bato para makapag-book.',
    {withAddOnId: 'hot-stones'},
  ),
];

export const massage = category({
  id: 'massage',
  name: w('Massage', 'Masahe'),
  shortName: w('Massage', 'Masahe'),
  headline: w('Unwind, with no ride home after.', 'Tanggal ang pagod, diretso tulog.'),
  blurb: w(
    'Health-checked pros and fresh linens',
    'Mga pro na may health check, at malinis na sapin',
  ),
  workLabel: w('Massage', 'Minamasahe'),
  firstStart: 9 * 60,
  latestEnd: 23 * 60,
  returnHours: null,
  groupLabel: w('Style', 'Estilo'),
  optionLabel: w('Length', 'Tagal'),
  defaultVariantId: 'massage-swedish-60',
  groups: [
    {
      id: 'swedish',
      name: w('Swedish'),
      title: w('Swedish massage'),
      hint: w('Long strokes with oil', 'Mahahabang hagod na may langis'),
      noticeHours: 2,
      rows: [
        session('massage-swedish-60', 600_00, 60),
        session('massage-swedish-90', 850_00, 90),
        session('massage-swedish-120', 1_100_00, 120),
      ],
    },
    {
      id: 'shiatsu',
      name: w('Shiatsu'),
      title: w('Shiatsu massage'),
      hint: w('Finger pressure, clothed', 'Diin ng daliri, nakadamit'),
      noticeHours: 2,
      rows: [
        session('massage-shiatsu-60', 650_00, 60),
        session('massage-shiatsu-90', 900_00, 90),
        session('massage-shiatsu-120', 1_150_00, 120),
      ],
    },
    {
      id: 'thai',
      name: w('Thai'),
      title: w('Thai massage'),
      hint: w('Assisted stretches, clothed', 'Stretching na may alalay, nakadamit'),
      noticeHours: 2,
      rows: [
        session('massage-thai-60', 700_00, 60),
        session('massage-thai-90', 950_00, 90),
        session('massage-thai-120', 1_200_00, 120),
      ],
    },
  ],
  addOns: [
    addOn('foot-massage', w('Foot massage', 'Masahe sa paa'), 250_00, 30, {
      covers: w('Feet and calves', 'Paa at binti'),
    }),
    addOn('head-massage', w('Head massage', 'Masahe sa ulo'), 150_00, 15, {
      covers: w('Scalp, temples and neck', 'Anit, sentido at batok'),
    }),
    addOn('hot-stones', w('Hot stones', 'Mainit na bato'), 300_00, 15, {
      covers: w('Back and shoulders; needs a socket', 'Likod at balikat; kailangan ng saksakan'),
    }),
  ],
  questions: [
    health([
      option(
        'pregnant',
        w('Pregnant', 'Buntis'),
        block(
          "We don't offer prenatal massage yet. Ask your doctor for a therapist trained in it.",
          'Wala pa kaming masahe para sa buntis. Magpa-refer sa doktor mo sa therapist na sanay rito.',
        ),
      ),
      option(
        'fever',
        w('Fever or contagious illness', 'Lagnat o nakakahawang sakit'),
        block(
          'A massage could make you feel worse and pass the illness on. Rest, and book when you are well.',
          'Baka lumala ang sakit mo sa masahe at makahawa pa. Magpahinga muna, at mag-book kapag magaling ka na.',
        ),
      ),
      option(
        'blood-clot',
        w('Blood clot', 'Namuong dugo sa ugat'),
        block(
          'A massage can move a blood clot, which is dangerous. Please see your doctor instead.',
          'Delikado ang masahe dahil puwedeng gumalaw ang namuong dugo. Magpatingin na lang sa doktor.',
        ),
      ),
      option(
        'surgery',
        w(
          'Surgery or fracture in the past 3 months',
          'Naoperahan o nabalian nitong nakaraang 3 buwan',
        ),
        block(
          'A massage can set back your healing. Book after 3 months, once your doctor agrees.',
          'Puwedeng maantala ng masahe ang paggaling mo. Mag-book pagkalipas ng 3 buwan, kapag pumayag na ang doktor.',
        ),
      ),
      option(
        'heart',
        w('Heart condition or high blood pressure', 'Sakit sa puso o altapresyon'),
        ...GENTLE_ONLY,
      ),
      option('diabetes', w('Diabetes'), ...GENTLE_ONLY),
      option('blood-thinners', w('Blood thinners', 'Gamot na pampalabnaw ng dugo'), ...GENTLE_ONLY),
      option('osteoporosis', w('Osteoporosis'), ...GENTLE_ONLY),
      option('cancer', w('Cancer treatment', 'Ginagamot sa kanser'), ...GENTLE_ONLY),
    ]),
    THERAPIST,
    {
      id: 'pressure',
      type: 'one',
      label: w('Pressure', 'Diin'),
      prompt: w('Pressure', 'Gaano kadiin?'),
      defaultOptionId: 'medium',
      options: [
        option('light', w('Light', 'Magaan')),
        option('medium', w('Medium', 'Katamtaman')),
        option('firm', w('Firm', 'Madiin')),
      ],
    },
    shortText(
      'focus',
      w('Focus', 'Bilin'),
      w(
        'Areas to work on or avoid, or an oil allergy',
        'Bahaging tututukan o iiwasan, o allergy sa langis',
      ),
      w(
        'Stiff shoulders, skip the feet, no nut oils',
        'Ngalay ang balikat, huwag sa paa, bawal ang nut oil',
      ),
    ),
  ],
  included: [
    w('One person, draped throughout', 'Isang tao, may takip ang katawan sa buong masahe'),
    w('The full booked time, hands-on', 'Buong oras na na-book, puro masahe'),
  ],
  notIncluded: [
    w('A massage table', 'Massage table'),
    w('Medical treatment or bone-setting', 'Panggagamot o hilot sa pilay'),
  ],
  prepare: [
    w('Take a shower', 'Maligo muna'),
    w('Skip heavy meals and alcohol', 'Iwasan ang mabigat na kain at alak'),
    w('Clear a bed or 2 × 2 m of floor', 'Maghanda ng kama o 2 × 2 m na puwesto sa sahig'),
    w('Keep pets in another room', 'Ilagay muna sa ibang kuwarto ang mga alaga'),
  ],
  proBrings: [
    w('Clean sheet and towels', 'Malinis na sapin at mga tuwalya'),
    w('Unscented and scented oil', 'Langis na may amoy at walang amoy'),
    w('A mat for Thai and Shiatsu', 'Mat para sa Thai at Shiatsu'),
    w('Stones, if booked', 'Mga bato, kung kasama sa booking'),
  ],
  goodToKnow: [
    w('Massage is for adults only.', 'Para lang sa 18 pataas ang masahe.'),
    w(
      'Your therapist comes 10 minutes early to set up.',
      'Darating ang therapist nang 10 minutong mas maaga para maghanda.',
    ),
    w(
      'Any sexual request or conduct, from either side, ends the visit and goes to our staff.',
      'Ititigil ang serbisyo at iuulat sa staff ang anumang seksuwal na hiling o kilos, kanino man galing.',
    ),
  ],
  checklist: [
    w('Go over the health answers', 'Balikan ang mga sagot tungkol sa kalusugan'),
    w('Decline if the customer is drunk', 'Tumanggi kung lasing ang customer'),
    w('Step out while they change', 'Lumabas muna habang nagbibihis siya'),
    w('Check the pressure after 5 minutes', 'Itanong kung tama ang diin pagkalipas ng 5 minuto'),
    w('Test the heat of the stones', 'Subukan muna ang init ng mga bato'),
    w('Give the full time', 'Ibigay ang buong oras'),
    w('Wipe oil off the floor', 'Punasan ang langis sa sahig'),
  ],
});
