import {addOn, category, chip, fixed, w} from './builders';
import {option, shortText, warn} from './questions';

const upTo = (kg: number) =>
  chip(
    w(`Up to ${kg} kg`, `Hanggang ${kg} kg`),
    w("5 kg is about one person's week", 'Ang 5 kg ay mga isang linggong damit ng isang tao'),
  );

export const laundry = category({
  id: 'laundry',
  name: w('Laundry', 'Labada'),
  shortName: w('Laundry', 'Labada'),
  headline: w('Out in a bag, back in neat piles.', 'Kukunin, lalabhan, ibabalik nang nakatupi.'),
  blurb: w('Pick-up and return are in the price', 'Kasama na sa presyo ang kuha at hatid'),
  workLabel: w('Washing', 'Nilalabhan'),
  firstStart: 8 * 60,
  latestEnd: 20 * 60,
  returnHours: {standard: 72, sameDay: 24},
  groupLabel: w('Finish', 'Serbisyo'),
  optionLabel: w('Dry weight', 'Timbang kapag tuyo'),
  defaultVariantId: 'laundry-fold-8kg',
  groups: [
    {
      id: 'fold',
      name: w('Wash and fold', 'Laba at tupi'),
      noticeHours: 2,
      rows: [
        fixed('laundry-fold-5kg', upTo(5), 380_00, 30, 150_00),
        fixed('laundry-fold-8kg', upTo(8), 500_00, 30, 150_00),
        fixed('laundry-fold-16kg', upTo(16), 880_00, 30, 250_00),
      ],
    },
    {
      id: 'press',
      name: w('Wash and press', 'Laba at plantsa'),
      noticeHours: 2,
      rows: [
        fixed('laundry-press-5kg', upTo(5), 650_00, 30, 250_00),
        fixed('laundry-press-8kg', upTo(8), 920_00, 30, 250_00),
        fixed('laundry-press-16kg', upTo(16), 1_700_00, 30, 400_00),
      ],
    },
  ],
  addOns: [
    addOn(
      'laundry-towels-bedding',
      w('Towel and bedding laundry', 'Laba ng tuwalya at sapin'),
      250_00,
      0,
      {
        covers: w(
          'A separate bag of up to 4 kg, on top of the booked weight',
          'Hiwalay na bag na hanggang 4 kg, bukod sa na-book na timbang',
        ),
      },
    ),
    addOn('comforter', w('Comforter', 'Laba ng comforter'), 300_00, 0, {
      covers: w('One, up to king size, not weighed', 'Isa, hanggang king size, hindi titimbangin'),
    }),
    addOn('stain-treatment', w('Stain treatment', 'Tanggal-mantsa'), 120_00, 0, {
      covers: w(
        'Up to 5 pieces; old stains may stay',
        'Hanggang 5 piraso; baka hindi na maalis ang lumang mantsa',
      ),
    }),
  ],
  questions: [
    {
      id: 'handover',
      type: 'one',
      label: w('Handover', 'Abutan'),
      prompt: w('Where do we collect and return?', 'Saan namin kukunin at ibabalik?'),
      defaultOptionId: 'door',
      options: [
        option('door', w('My door', 'Sa pinto ko')),
        option('lobby', w('Meet in the lobby', 'Magkita sa lobby')),
        option(
          'front-desk',
          w('Front desk', 'Sa front desk'),
          warn(
            'Not every front desk holds bags, so check with it before the pick-up.',
            'Hindi lahat ng front desk ay tumatanggap ng bag, kaya magtanong muna bago ang pick-up.',
          ),
        ),
      ],
    },
    {
      id: 'scent',
      type: 'one',
      label: w('Scent', 'Bango'),
      prompt: w('Which scent?', 'Anong bango ang gusto mo?'),
      defaultOptionId: 'light',
      options: [
        option('light', w('Light', 'Banayad')),
        option('extra', w('Extra fabric conditioner', 'Dagdag na fabcon')),
        option('unscented', w('Unscented', 'Walang pabango')),
      ],
    },
    shortText(
      'care',
      w('Needs care', 'Iingatan'),
      w('Anything needing care?', 'May dapat bang ingatan?'),
      w('Colours that run, no tumble-drying', 'Humahawa ang kulay, bawal sa dryer'),
    ),
  ],
  included: [
    w('Pick-up and return', 'Kuha at hatid'),
    w('Lights and darks washed apart', 'Hiwalay ang laba ng puti at de-kolor'),
    w('Dried, then folded or pressed', 'Patutuyuin, saka tutupiin o paplantsahin'),
    w("Never mixed with another household's", 'Hindi isasabay sa labada ng iba'),
  ],
  notIncluded: [
    w('Dry cleaning or hand washing', 'Dry cleaning o laba sa kamay'),
    w('Barong, silk or leather', 'Barong, seda o leather'),
    w('Shoes or rugs', 'Sapatos o alpombra'),
  ],
  prepare: [
    w('Put dry clothes in a closed bag', 'Ilagay ang tuyong damit sa saradong bag'),
    w('Empty the pockets', 'Alisan ng laman ang mga bulsa'),
    w('Bag add-on items apart', 'Ihiwalay ng bag ang mga add-on'),
  ],
  proBrings: [
    w('Hanging scale and tags', 'Timbangan at mga tag'),
    w('Rainproof bags', 'Mga bag na hindi pinapasok ng ulan'),
    w('Hangers for pressed pieces', 'Hanger para sa mga plantsado'),
  ],
  goodToKnow: [
    w(
      'One booking covers two trips. You book the pick-up, and agree the return hour in chat.',
      'Dalawang biyahe sa isang booking. Pick-up ang ibu-book mo, at sa chat pag-uusapan ang oras ng balik.',
    ),
    w(
      'It is back within 72 hours of the pick-up, or 24 with same-day.',
      'Maibabalik sa loob ng 72 oras mula sa pick-up, o 24 kung same-day.',
    ),
    w(
      'If nobody can receive it, your pro keeps the bag and makes one more trip free. After that, our staff step in.',
      'Kung walang tatanggap, itatabi ng pro ang bag at libre siyang babalik nang isa pang beses. Pagkatapos noon, staff na namin ang aasikaso.',
    ),
    w(
      'Up to 0.5 kg over is free. Beyond that, take pieces out to keep or to book separately.',
      'Libre ang sobrang hanggang 0.5 kg. Kung lampas pa, magbawas ng damit para itabi o i-book nang hiwalay.',
    ),
    w(
      "If the bag is too heavy and you don't reply in 10 minutes, the extra comes back unwashed in its own bag.",
      'Kung sobra ang bigat at wala kang sagot sa loob ng 10 minuto, ibabalik ang sobra nang hindi nalabhan sa hiwalay na bag.',
    ),
    w(
      'The price never changes at the door, for a heavy bag or a light one.',
      'Hindi magbabago ang presyo sa pick-up, mabigat man o magaan ang bag.',
    ),
  ],
  checklist: [
    w(
      'At pick-up, weigh the bag and send the scale photo in chat',
      'Sa pick-up, timbangin ang bag at i-chat ang litrato ng timbangan',
    ),
    w('Tag the bag', 'Lagyan ng tag ang bag'),
    w(
      'Before washing, send the piece count and any damage',
      'Bago maglaba, i-chat ang bilang ng piraso at anumang sira',
    ),
    w('At return, recount and hand over', 'Sa paghatid, bilangin ulit bago iabot'),
    w('Send a photo if it is left at the desk', 'Magpadala ng litrato kung iniwan sa front desk'),
  ],
});
