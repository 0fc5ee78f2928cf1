import {addOn, category, chip, estimate, fixed, idsIn, NO_CHIP, w, type Group} from './builders';
import {none, option, photos, warn} from './questions';

const units = (count: number) =>
  chip(w(count === 1 ? '1 unit' : `${count} units`, `${count} unit`));

const windowType: Group = {
  id: 'window',
  name: w('Window type'),
  title: w('Window aircon cleaning', 'Linis ng window aircon'),
  hint: w('One box through the wall', 'Isang kahon na nakalusot sa pader'),
  noticeHours: 24,
  rows: [
    fixed('aircon-window-1', units(1), 700_00, 60),
    fixed('aircon-window-2', units(2), 1_300_00, 120),
    fixed('aircon-window-3', units(3), 1_850_00, 180),
  ],
};
const splitType: Group = {
  id: 'split',
  name: w('Split type'),
  title: w('Split aircon cleaning', 'Linis ng split aircon'),
  hint: w('An indoor and an outdoor part', 'May bahagi sa loob at sa labas'),
  noticeHours: 24,
  rows: [
    fixed('aircon-split-1', units(1), 1_300_00, 90),
    fixed('aircon-split-2', units(2), 2_450_00, 180),
    fixed('aircon-split-3', units(3), 3_500_00, 240),
  ],
};
const oneOfEach: Group = {
  id: 'one-of-each',
  name: w('One of each', 'Tig-isa'),
  title: w('Window and split aircon cleaning', 'Linis ng window at split aircon'),
  hint: w('One window type and one split type', 'Isang window type at isang split type'),
  noticeHours: 24,
  rows: [fixed('aircon-window-and-split', NO_CHIP, 1_900_00, 150)],
};
const repair: Group = {
  id: 'repair',
  name: w('Repair', 'Pagkumpuni'),
  title: w('Aircon repair', 'Pagkumpuni ng aircon'),
  hint: w('For one unit, of either type', 'Para sa isang unit, window man o split'),
  noticeHours: 24,
  rows: [estimate('aircon-repair', [800_00, 4_500_00], 120)],
};

const NEEDS_REPAIR = warn(
  'Cleaning alone is unlikely to fix this. It calls for a Repair booking.',
  'Malamang hindi ito maaayos ng linis lang. Pagkumpuni ang dapat i-book para dito.',
  {variantIds: idsIn(windowType, splitType, oneOfEach)},
);

export const aircon = category({
  id: 'aircon',
  name: w('Aircon care', 'Linis at ayos ng aircon'),
  shortName: w('Aircon'),
  headline: w('Cold, clean air again.', 'Balik-lamig, linis-hangin.'),
  blurb: w('Inverters cost the same', 'Pareho lang ang presyo kahit inverter'),
  workLabel: w('Servicing', 'Ginagawa ang aircon'),
  firstStart: 8 * 60,
  latestEnd: 18 * 60,
  returnHours: null,
  groupLabel: w('Type or job', 'Klase o ipapagawa'),
  optionLabel: w('How many', 'Ilan'),
  defaultVariantId: 'aircon-window-1',
  groups: [windowType, splitType, oneOfEach, repair],
  addOns: [
    addOn('anti-mould', w('Anti-mould treatment', 'Pangontra sa amag'), 300_00, 15, {
      covers: w('Every unit in the booking', 'Lahat ng unit sa booking'),
    }),
    addOn('chemical-wash', w('Chemical coil wash', 'Hugas na may kemikal'), 600_00, 30, {
      covers: w(
        'One greasy or long-neglected unit',
        'Isang unit na mamantika o matagal napabayaan',
      ),
    }),
    addOn('drain-unclog', w('Drain line unclogging', 'Tanggal-bara'), 350_00, 30, {
      covers: w(
        'One blocked line, without opening walls',
        'Isang baradong linya, hindi bubutasin ang pader',
      ),
    }),
  ],
  questions: [
    {
      id: 'symptoms',
      type: 'many',
      label: w('Problems', 'Problema'),
      prompt: w('Noticed anything wrong?', 'May napansin ka bang problema?'),
      defaultOptionId: 'none',
      options: [
        none(),
        option('weak', w('Weak cooling', 'Mahina ang lamig')),
        option('dripping', w('Dripping', 'Tumutulo')),
        option('musty', w('Musty smell', 'Amoy-kulob')),
        option('noise', w('Noise', 'Maingay')),
        option(
          'wont-start',
          w("Won't start or shows an error", 'Ayaw umandar o may error'),
          NEEDS_REPAIR,
        ),
        option(
          'burning',
          w('Burning smell or tripping breaker', 'Amoy-sunog o bumabagsak ang breaker'),
          warn(
            'This is a fire risk. The unit must be switched off at the breaker now, and stay off.',
            'Puwede itong pagmulan ng sunog. Dapat patayin na agad sa breaker ang unit, at huwag munang buksan.',
          ),
          NEEDS_REPAIR,
        ),
      ],
    },
    {
      id: 'outdoor-part',
      type: 'one',
      label: w('Outdoor part', 'Outdoor unit'),
      prompt: w('Where is the outdoor part?', 'Nasaan ang outdoor unit?'),
      defaultOptionId: 'not-sure',
      variantIds: idsIn(splitType, oneOfEach, repair),
      options: [
        option('not-sure', w('Not sure, or there is none', 'Hindi sigurado, o wala')),
        option('balcony', w('Balcony or ground', 'Sa balkonahe o sa ibaba')),
        option('ledge', w('Ledge with safe access', 'Sa ledge na ligtas puntahan')),
        option(
          'no-access',
          w('Outside wall with no access', 'Sa pader sa labas na hindi maabot'),
          warn(
            'With no safe access, only the indoor part is serviced, at the same price.',
            'Kung hindi ligtas abutin, indoor unit lang ang gagawin, sa parehong presyo.',
          ),
        ),
      ],
    },
    {
      id: 'permit',
      type: 'one',
      label: w('Work permit'),
      prompt: w(
        'Does your building need a work permit?',
        'Kailangan ba ng work permit sa building ninyo?',
      ),
      defaultOptionId: 'not-sure',
      options: [
        option('not-sure', w('Not sure', 'Hindi sigurado')),
        option('no', w('No', 'Hindi')),
        option('filed', w('Yes, I have it', 'Oo, mayroon na ako')),
        option(
          'not-filed',
          w('Yes, not filed yet', 'Oo, hindi pa nakakuha'),
          warn(
            'The admin office has yet to issue a permit. The crew names and tool list for it go in chat.',
            'Kailangan pang kumuha ng permit sa admin office. Sa chat ibibigay ang pangalan ng crew at listahan ng gamit.',
          ),
        ),
      ],
    },
    photos(w('The unit and its model sticker', 'Ang unit at ang sticker ng model nito')),
  ],
  included: [
    w(
      'Filters, covers, coils, blower and drain pan washed',
      'Hugas ng filter, takip, coil, blower at drain pan',
    ),
    w('The outdoor part too', 'Pati ang outdoor unit'),
    w('A test run', 'Test run'),
    w(
      'A repair quote covers diagnosis, labour and named parts for one unit',
      'Sakop ng presyo ng pagkumpuni ang pagsusuri, labor at mga nakalistang piyesa ng isang unit',
    ),
  ],
  notIncluded: [
    w('Installation or relocation', 'Pagkakabit o paglilipat'),
    w('Compressor replacement', 'Pagpapalit ng compressor'),
    w('Ceiling or floor-standing units', 'Unit sa kisame o floor-standing'),
    w('Units over 3 HP', 'Unit na lampas 3 HP'),
    w('Rope or scaffold work', 'Trabahong kailangan ng lubid o scaffolding'),
    w('Building fees', 'Mga bayarin sa building'),
  ],
  prepare: [
    w('Get the work permit, if your building needs one', 'Kumuha ng work permit kung kailangan'),
    w(
      "Check the time is within the building's work hours",
      'Tiyaking pasok ang schedule sa work hours ng building',
    ),
    w('Clear the space under the unit', 'Alisin ang mga gamit sa ilalim ng unit'),
    w('Have the remote at hand', 'Ihanda ang remote'),
    w('Keep a tap, a drain and the breaker in reach', 'Tiyaking abot ang gripo, drain at breaker'),
  ],
  proBrings: [
    w(
      'Pressure washer, catch bag and drop sheets',
      'Pressure washer, pansalo ng tubig at pantakip',
    ),
    w('Ladder, harness and meters', 'Hagdan, harness at mga tester'),
    w('A teammate for lifting, named in chat', 'Kasama sa pagbubuhat, na ipapakilala sa chat'),
  ],
  goodToKnow: [
    w(
      'Drips caused by the cleaning are put right free within 7 days. Just tell our staff.',
      'Libreng aayusin sa loob ng 7 araw ang tulo na dulot ng paglilinis. Sabihin lang sa staff namin.',
    ),
    w(
      'If a part must be ordered, the job stays open and you agree the return visit in chat.',
      'Kung may piyesang kailangang orderin, mananatiling bukas ang trabaho at sa chat pag-uusapan ang pagbalik.',
    ),
    w(
      'Refrigerant comes only under Repair, after a leak test.',
      'Sa Pagkumpuni lang nagkakarga ng freon, pagkatapos ng leak test.',
    ),
  ],
  checklist: [
    w('Test-run and note the vent temperature', 'Paandarin at itala ang temperatura ng buga'),
    w('Switch off the breaker', 'Patayin ang breaker'),
    w('Cover electronics and furniture', 'Takpan ang mga appliance at muwebles'),
    w('Wash, or diagnose and quote', 'Hugasan, o suriin at presyuhan'),
    w('Test the drain', 'Subukan ang drain'),
    w('Run for 10 minutes', 'Paandarin nang 10 minuto'),
    w('Send before and after photos', 'Magpadala ng litrato bago at pagkatapos'),
    w('Hand over replaced parts', 'Iabot ang mga pinalitang piyesa'),
    w('Dry the floor', 'Tuyuin ang sahig'),
  ],
});
