import {addOn, category, chip, fixed, idsIn, NO_CHIP, w, type Group} from './builders';
import {block, health, option, photos, warn} from './questions';

const CLASSIC = chip(w('Classic'));
const GEL = chip(w('Gel'));

const withPolish: Group[] = [
  {
    id: 'manicure',
    name: w('Manicure', 'Manikyur'),
    noticeHours: 3,
    rows: [
      fixed('nails-manicure-classic', CLASSIC, 400_00, 45),
      fixed('nails-manicure-gel', GEL, 750_00, 60),
    ],
  },
  {
    id: 'pedicure',
    name: w('Pedicure', 'Pedikyur'),
    noticeHours: 3,
    rows: [
      fixed('nails-pedicure-classic', CLASSIC, 450_00, 45),
      fixed('nails-pedicure-gel', GEL, 850_00, 75),
    ],
  },
  {
    id: 'mani-pedi',
    name: w('Mani-pedi'),
    noticeHours: 3,
    rows: [
      fixed('nails-mani-pedi-classic', CLASSIC, 700_00, 90),
      fixed('nails-mani-pedi-gel', GEL, 1_400_00, 135),
    ],
  },
];

export const nails = category({
  id: 'nails',
  name: w('Nail care', 'Alaga sa kuko'),
  shortName: w('Nails', 'Kuko'),
  headline: w('Fresh nails from your own sofa.', 'Magandang kuko, hindi na kailangang lumabas.'),
  blurb: w(
    'Sterilised tools, opened in front of you',
    'Isterilisadong gamit, bubuksan sa harap mo',
  ),
  workLabel: w('Nail care', 'Inaayos ang kuko'),
  firstStart: 9 * 60,
  latestEnd: 21 * 60,
  returnHours: null,
  groupLabel: w('Service', 'Serbisyo'),
  optionLabel: w('Polish', 'Kyutiks'),
  defaultVariantId: 'nails-mani-pedi-classic',
  groups: [
    ...withPolish,
    {
      id: 'foot-spa',
      name: w('Foot spa'),
      hint: w('For tired feet, without polish', 'Para sa pagod na paa, walang kyutiks'),
      noticeHours: 3,
      rows: [fixed('nails-foot-spa', NO_CHIP, 500_00, 45)],
    },
  ],
  addOns: [
    addOn('extra-foot-spa', w('Add a foot spa', 'Dagdag na foot spa'), 350_00, 30, {
      covers: w('Soak, scrub, heel filing', 'Babad, scrub, kiskis ng sakong'),
      variantIds: idsIn(...withPolish),
    }),
    addOn('gel-removal', w('Old gel removal', 'Tanggal ng lumang gel'), 200_00, 30, {
      covers: w('Soak-off gel on hands, feet or both', 'Soak-off gel sa kamay, paa o pareho'),
    }),
    addOn('nail-art', w('Simple nail art', 'Simpleng disenyo'), 250_00, 20, {
      covers: w('French tips or 4 accent nails', 'French tips o disenyo sa 4 na kuko'),
      variantIds: idsIn(...withPolish),
    }),
  ],
  questions: [
    {
      id: 'nails-now',
      type: 'one',
      label: w('Nails now', 'Kuko ngayon'),
      prompt: w('What is on your nails now?', 'Ano ang nasa kuko mo ngayon?'),
      defaultOptionId: 'plain',
      options: [
        option('plain', w('Nothing or classic polish', 'Wala o classic na kyutiks')),
        option(
          'gel',
          w('Gel'),
          warn(
            'Old gel must come off first, and this booking has no Old gel removal add-on.',
            'Kailangang alisin muna ang gel, pero walang add-on na Tanggal ng lumang gel ang booking na ito.',
            {withoutAddOnId: 'gel-removal'},
          ),
        ),
        option(
          'acrylic',
          w('Acrylic or extensions', 'Acrylic o extension'),
          warn(
            "Our pros can't remove acrylic or extensions. A salon can take them off before the visit.",
            'Hindi nagtatanggal ng acrylic o extension ang mga pro namin. Puwede itong ipatanggal sa salon bago ang schedule.',
          ),
        ),
      ],
    },
    {
      ...health([
        option(
          'diabetes',
          w('Diabetes or poor circulation', 'Diabetes o mahinang sirkulasyon'),
          warn(
            'With diabetes or poor circulation: no cuticle cutting, hot soak or heel filing.',
            'Kapag may diabetes o mahinang sirkulasyon: bawal ang paggupit ng cuticle, mainit na babad at pagkiskis ng sakong.',
          ),
        ),
        option(
          'gel-allergy',
          w('Gel allergy', 'Allergy sa gel'),
          block(
            'Gel polish could set off your allergy. Choose Classic polish instead.',
            'Puwedeng sumumpong ang allergy mo sa gel. Classic na kyutiks na lang ang piliin.',
            {variantIds: idsIn(...withPolish).filter(id => id.endsWith('-gel'))},
          ),
        ),
        option(
          'wound',
          w('Wound or infection in the area', 'Sugat o impeksiyon sa aayusing bahagi'),
          block(
            'Nail care can make a wound or infection worse. Book once it has healed.',
            'Puwedeng lumala ang sugat o impeksiyon kapag ginalaw. Mag-book kapag magaling na ito.',
          ),
        ),
      ]),
      defaultOptionId: 'none',
    },
    photos(w('A shade or look you like', 'Kulay o disenyong gusto mo')),
  ],
  included: [
    w('Trim, shape and cuticle care', 'Gupit, korte at linis ng cuticle'),
    w('Lotion'),
    w('One colour, or a bare buff', 'Isang kulay, o buff lang'),
    w(
      'Foot spa is a soak, scrub, heel filing and foot rub, without polish',
      'Ang foot spa ay babad, scrub, kiskis ng sakong at masahe sa paa, walang kyutiks',
    ),
  ],
  notIncluded: [
    w('Extensions', 'Nail extension'),
    w('Ingrown-nail extraction', 'Pagtanggal ng ingrown'),
    w('Callus blades', 'Pag-blade ng kalyo'),
  ],
  prepare: [
    w('Set out two seats in good light', 'Maghanda ng dalawang upuan sa maliwanag na puwesto'),
    w('Have warm water and a socket nearby', 'Maghanda ng maligamgam na tubig at saksakan'),
    w('Wear open slippers', 'Magsuot ng tsinelas'),
  ],
  proBrings: [
    w('Sterilised tools in a sealed pouch', 'Isterilisadong gamit sa selyadong pouch'),
    w('New files', 'Bagong nail file'),
    w('Lined basin and towels', 'Palangganang may sapin, at mga tuwalya'),
    w('Gel lamp and at least 20 shades', 'Gel lamp at hindi bababa sa 20 kulay'),
  ],
  goodToKnow: [
    w(
      'Wearing gel now? Add Old gel removal, so there is time to soak it off.',
      'Naka-gel ka ngayon? Idagdag ang Tanggal ng lumang gel para may oras itong maalis.',
    ),
  ],
  checklist: [
    w('Look over skin and nails', 'Suriin ang balat at mga kuko'),
    w('Ask about diabetes and allergies', 'Itanong kung may diabetes o allergy'),
    w('Open the pouch in view', 'Buksan ang pouch sa harap ng customer'),
    w('Agree shape and shade', 'Pagkasunduan ang korte at kulay'),
    w('Check the polish is dry or cured', 'Tiyaking tuyo o na-cure na ang kyutiks'),
    w('Discard the files', 'Itapon ang mga nagamit na nail file'),
  ],
});
