import {addOn, category, chip, estimate, fixed, idsIn, w, type Group} from './builders';
import {block, health, none, option, photos, warn} from './questions';

const BARBER = {option: w('Barber cut', 'Gupit-barbero'), name: w('Barber cut', 'Gupit-barbero')};
const SALON = {
  ...chip(w('Salon cut', 'Gupit-salon'), w('With a blow-dry', 'May kasamang blow-dry')),
  name: w('Salon cut and blow-dry', 'Gupit-salon at blow-dry'),
};
const CHILD = chip(w('Child', 'Bata'), w('12 and under', '12 taon pababa'));
const ROOTS = chip(w('Roots'), w('Up to 3 cm', 'Hanggang 3 cm'));
const SHORT = chip(w('Short', 'Maikli'), w('To the chin', 'Hanggang baba'));
const MEDIUM = chip(w('Medium', 'Katamtaman'), w('To the shoulders', 'Hanggang balikat'));
const LONG = chip(w('Long', 'Mahaba'), w('Past the shoulders', 'Lampas balikat'));

const cut: Group = {
  id: 'cut',
  name: w('Haircut', 'Gupit'),
  noticeHours: 3,
  rows: [
    fixed('hair-cut-barber', BARBER, 450_00, 45),
    fixed('hair-cut-salon', SALON, 700_00, 60),
    fixed('hair-cut-child', CHILD, 400_00, 45),
  ],
};
const colour: Group = {
  id: 'colour',
  name: w('Hair colour', 'Kulay'),
  title: w('Hair colour', 'Kulay ng buhok'),
  noticeHours: 24,
  rows: [
    fixed('hair-colour-roots', ROOTS, 1_300_00, 90),
    fixed('hair-colour-short', SHORT, 1_600_00, 90),
    fixed('hair-colour-medium', MEDIUM, 2_100_00, 120),
    fixed('hair-colour-long', LONG, 2_800_00, 150),
  ],
};
const highlights: Group = {
  id: 'highlights',
  name: w('Highlights'),
  title: w('Hair highlights', 'Highlights sa buhok'),
  noticeHours: 24,
  rows: [estimate('hair-highlights', [2_500_00, 6_500_00], 240)],
};

const WITH_DYE = idsIn(colour, highlights);
const STRAND_TEST = warn(
  'Treated hair needs a strand test first, and the shade may come out differently.',
  'Kailangan muna ng strand test ang buhok na na-treat, at baka iba ang labas ng kulay.',
);

export const hair = category({
  id: 'hair',
  name: w('Hair', 'Gupit at kulay'),
  shortName: w('Hair', 'Buhok'),
  headline: w('A new look without the traffic.', 'Bagong gupit, walang trapik.'),
  blurb: w('Cuts and colour, with the floor swept after', 'Gupit at kulay, kami na ang magwawalis'),
  workLabel: w('Styling', 'Inaayos ang buhok'),
  firstStart: 8 * 60,
  latestEnd: 21 * 60,
  returnHours: null,
  groupLabel: w('Service', 'Serbisyo'),
  optionLabel: w('Cut or length', 'Gupit o haba'),
  defaultVariantId: 'hair-cut-salon',
  groups: [cut, colour, highlights],
  addOns: [
    addOn('extra-haircut', w('Add a haircut', 'Dagdag na gupit'), 400_00, 30, {
      covers: w('For the same person', 'Para sa taong kukulayan'),
      variantIds: idsIn(colour),
    }),
    addOn('hair-spa', w('Hair spa'), 500_00, 30, {
      covers: w('Conditioning mask and scalp massage', 'Conditioning mask at masahe sa anit'),
    }),
    addOn('beard-trim', w('Beard trim', 'Ayos ng balbas'), 200_00, 15, {
      covers: w('Trim and edge', 'Bawas at korte'),
      variantIds: idsIn(cut, colour).filter(id => id !== 'hair-cut-child'),
    }),
  ],
  questions: [
    {
      ...health([
        option(
          'reacted',
          w(
            'Ever reacted to dye, a patch test or black henna',
            'Nagka-reaksiyon na sa pangkulay, patch test o black henna',
          ),
          block(
            'Another reaction to dye can be severe. See a doctor about it, and book a haircut instead.',
            'Puwedeng maging malala ang susunod na reaksiyon sa pangkulay. Magpatingin sa doktor, at gupit na lang ang i-book.',
          ),
        ),
        option(
          'scalp',
          w('Sore or broken scalp', 'Mahapdi o may sugat ang anit'),
          block(
            'Dye can burn a sore or broken scalp. Book once it has healed.',
            'Nakakapaso ang pangkulay sa anit na mahapdi o may sugat. Mag-book kapag magaling na.',
          ),
        ),
        option(
          'under-16',
          w('Under 16', 'Wala pang 16'),
          block(
            "Hair dye isn't safe for anyone under 16. Book a haircut instead.",
            'Hindi ligtas ang pangkulay sa wala pang 16. Gupit na lang ang i-book.',
          ),
        ),
        option(
          'pregnant',
          w('Pregnant', 'Buntis'),
          warn(
            "In pregnancy, colour needs a doctor's advice first.",
            'Kapag buntis, kailangan muna ng payo ng doktor bago magpakulay.',
          ),
        ),
      ]),
      variantIds: WITH_DYE,
    },
    {
      id: 'patch-test',
      type: 'one',
      label: w('Patch test'),
      prompt: w('Have you done a 48-hour patch test?', 'Nakapag-patch test ka na ba nang 48 oras?'),
      health: true,
      variantIds: WITH_DYE,
      options: [
        option(
          'yes',
          w('Yes, no reaction', 'Oo, walang reaksiyon'),
          warn(
            'The tested product should be named in chat, as the stylist must use that one.',
            'Dapat masabi sa chat kung anong produkto ang na-test, dahil iyon lang ang gagamitin ng stylist.',
          ),
        ),
        option(
          'not-yet',
          w('Not yet', 'Hindi pa'),
          block(
            'A patch test takes 48 hours. Choose a time at least 3 days away.',
            'Inaabot ng 48 oras ang patch test. Pumili ng oras na 3 araw o higit pa mula ngayon.',
            {underHours: 72},
          ),
          warn(
            'The stylist names a product in chat, to be bought and tested 48 hours before the visit.',
            'Sasabihin ng stylist sa chat ang produktong dapat bilhin at i-test 48 oras bago ang schedule.',
          ),
        ),
      ],
    },
    {
      id: 'treatments',
      type: 'many',
      label: w('Treatments', 'Mga treatment'),
      prompt: w('Treatments in the past year?', 'May treatment ba nitong nakaraang taon?'),
      defaultOptionId: 'none',
      variantIds: WITH_DYE,
      options: [
        none(),
        option('rebond', w('Rebond or perm', 'Rebond o kulot'), STRAND_TEST),
        option('bleach', w('Bleach'), STRAND_TEST),
        option('henna', w('Henna or black dye', 'Henna o itim na pangkulay'), STRAND_TEST),
      ],
    },
    photos(
      w('Your hair now, and the look you want', 'Ang buhok mo ngayon, at ang gusto mong ayos'),
    ),
  ],
  included: [
    w('Consultation and styling', 'Konsultasyon at styling'),
    w('Sweeping up', 'Pagwawalis pagkatapos'),
    w('Colour is one shade, with rinse and blow-dry', 'Sa Kulay: isang shade, banlaw at blow-dry'),
  ],
  notIncluded: [
    w('Rebonding or perms', 'Rebond o pagpapakulot'),
    w('Colour correction', 'Pag-aayos ng maling kulay'),
    w('Using your own dye', 'Paggamit ng sarili mong pangkulay'),
    w('Bleach, except with Highlights', 'Bleach, maliban sa Highlights'),
  ],
  prepare: [
    w('Have clean, dry hair', 'Siguraduhing malinis at tuyo ang buhok'),
    w(
      'Put a chair on a hard floor near a socket',
      'Maglagay ng upuan malapit sa saksakan, sa sahig na walang carpet',
    ),
    w('Keep a shower free for rinsing', 'Ihanda ang banyo para sa pagbabanlaw'),
    w('Wear an old shirt', 'Magsuot ng lumang damit'),
  ],
  proBrings: [
    w('Scissors, clippers and new blades', 'Gunting, clipper at bagong blade'),
    w('Dryer, mirror and cape', 'Blower, salamin at kapa'),
    w('Floor sheet, dark towels and colour', 'Sapin sa sahig, mga tuwalya at pangkulay'),
  ],
  goodToKnow: [
    w(
      'Colour and highlights need a clear 48-hour patch test.',
      'Bago ang kulay o highlights, kailangan ng 48 oras na patch test na walang reaksiyon.',
    ),
    w(
      'An adult must stay with anyone under 18.',
      'Dapat may kasamang nakatatanda ang wala pang 18.',
    ),
  ],
  checklist: [
    w(
      'Settle shade and product in chat before travelling',
      'Pagkasunduan sa chat ang kulay at produkto bago bumiyahe',
    ),
    w('Check the scalp; stop for lice or sores', 'Suriin ang anit; itigil kung may kuto o sugat'),
    w(
      'Apply no colour without a clear patch test',
      'Huwag magkulay kung hindi pasado sa patch test',
    ),
    w('Agree the length before cutting', 'Pagkasunduan ang haba bago gumupit'),
    w('Air the room', 'Pahanginan ang kuwarto'),
    w('Show the back', 'Ipakita ang likod sa salamin'),
    w('Clear the floor and drain', 'Linisin ang sahig at drain'),
  ],
});
