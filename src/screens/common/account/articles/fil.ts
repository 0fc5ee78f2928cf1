import type {en} from './en';
import * as figures from './figures';

export const fil: typeof en = {
  Help: {
    problem: {
      title: 'May problema sa booking',
      text: 'Buksan ang booking at piliin ang Humingi ng tulong. Doon din sasagot ang team namin. Kung emergency, tumawag muna sa 911.',
    },
    cancel: {
      title: 'Puwede bang i-cancel o ilipat ang booking?',
      text: `Oo, libre hanggang ${figures.noticeHours} oras bago magsimula. Laging puwedeng mag-cancel habang wala pang pro. Paglampas doon, mag-request sa booking at ang team namin ang magpapasya.`,
    },
    pay: {
      title: 'Kailan ako magbabayad?',
      text: 'Kung fixed ang presyo, pag-book mo. Naka-hold muna ang card bago singilin; bawas agad ang GCash at GrabPay. Kung estimate, magbabayad ka kapag inaprubahan mo na ang huling presyo. Huwag magbayad ng cash.',
    },
    noPro: {
      title: 'Paano kung walang mahanap na pro?',
      text: `Maghahanap kami nang hanggang ${figures.searchMinutes} minuto. Kung walang tumanggap, ibabalik ang bayad sa pinanggalingan nito at puwede kang pumili ng ibang oras.`,
    },
    door: {
      title: 'Paano ko malalaman kung sino ang nasa pinto?',
      text: 'Nasa booking ang litrato ng pro mo at ang door code. Hingin muna sa kanya ang code bago magbukas.',
    },
    discounts: {
      title: 'Paano gumagana ang mga discount?',
      text: `May ${figures.loyalty} kang bawas sa bawat ${figures.loyaltyStep} natapos na booking. May ${figures.referral} na bawas sa unang booking ang kaibigang gagamit ng code mo, at bilang ito sa iyo kapag natapos. Isang discount bawat booking, at kusa itong ibinabawas.`,
    },
    payouts: {
      title: 'Pro ako. Kailan ako mababayaran?',
      text: 'Naiipon ang kita mula Lunes hanggang Linggo. Pagkatapos ng linggo, ipapadala ito ng team namin sa wallet o bank account na nasa Profile mo, at mamarkahang bayad na ang linggo.',
    },
  },
  Terms: {
    service: {
      title: 'Ang ginagawa ng Ginhawa',
      text: 'Ihahanap ka ng Ginhawa ng pro sa Metro Manila at kami ang tatanggap ng bayad. Mga independent na freelancer at maliliit na negosyo ang mga pro. Bine-verify ng team namin ang bawat isa at itinatala ang health check nila.',
    },
    account: {
      title: 'Ang account mo',
      text: 'Dapat ay 18 taong gulang ka pataas at totoong pangalan ang gamit mo. Huwag ibigay sa iba ang password at mga code mo. Para sa isang tao lang ang mga discount, at hindi naipapalit sa cash.',
    },
    prices: {
      title: 'Presyo at bayad',
      text: 'Ang babayaran mo sa app ay ang total na nakita mo bago mag-book. Sa estimate, ibibigay ang huling presyo pagkatapos ng inspeksyon, at walang sisingilin hangga’t hindi mo ito inaaprubahan. Kapag tinanggihan mo, maka-cancel ang booking.',
    },
    refunds: {
      title: 'Pag-cancel at refund',
      text: `Libre ang pag-cancel habang wala pang pro, at kung mayroon na, hanggang ${figures.noticeHours} oras bago magsimula. Ang team namin ang magpapasya sa mas huling pag-cancel at sa mga reklamo. Babalik ang refund sa wallet o card na ipinambayad.`,
    },
    conduct: {
      title: 'Respeto at kaligtasan',
      text: 'Bigyan ang pro ng ligtas na lugar, at sagutin nang tapat ang mga tanong sa kalusugan. Hindi medikal at hindi seksuwal ang mga wellness service. Puwedeng mag-report ng pambabastos ang alinmang panig, at puwedeng masuspinde ang pro na lalabag dito.',
    },
    pros: {
      title: 'Para sa mga pro',
      text: 'Panatilihing valid ang health check mo, magsuot ng PPE, at i-sanitise ang gamit bago at pagkatapos ng bawat trabaho. Makikita sa offer ang kikitain mo bago mo tanggapin, at hindi ito nababawasan ng discount ng customer.',
    },
  },
  Privacy: {
    kept: {
      title: 'Ang itinatabi namin',
      text: 'Ang pangalan, litrato, mobile number at e-mail mo; ang mga address, booking, sagot, mensahe at rating mo. Sa pro, pati kasarian, oras ng trabaho, pin ng bahay, petsa ng health check at payout account. Para lang ito sa mga booking, at hindi namin ibinebenta.',
    },
    otherSide: {
      title: 'Ang nakikita ng kabilang panig',
      text: `Ang unang pangalan at inisyal mo, hindi kailanman ang numero o e-mail mo. Nakikita ng customer ang litrato at rating ng pro. Nakikita ng pro ang address, notes, litrato at sagot sa kalusugan mula pagtanggap hanggang ${figures.chatHours} oras pagkatapos ng trabaho. Walang pangalan ang mga review.`,
    },
    staff: {
      title: 'Ang nakikita ng team namin',
      text: 'Ang profile, mga booking at bayad mo, para makatulong sila. Hindi ipinapakita sa kanila ang mga sagot sa kalusugan, o ang mensahe sa chat maliban kung ini-report. Hindi nire-record ang mga tawag.',
    },
    others: {
      title: 'Sino pa ang humahawak nito',
      text: 'Nasa Firebase ng Google ang data, na maaaring nasa labas ng Pilipinas. Sa payment gateway mo ibinibigay ang detalye ng card o wallet, hindi sa amin. Dumadaan sa mail at SMS provider namin ang mga code at abiso. Napupunta sa Sentry ang mga crash report nang walang address, numero o mensahe.',
    },
    device: {
      title: 'Lokasyon, camera at mikropono ng phone mo',
      text: 'Ginagamit lang ang mga ito kapag hiniling mo: sa paglalagay ng pin, pagdagdag ng litrato o pagtawag. Hindi namin sinusundan kung nasaan ka. Nakikita ng provider ng mapa kung aling lugar ang tinitingnan mo.',
    },
    rights: {
      title: 'Ang mga karapatan mo',
      text: 'Makikita at maitatama mo ang detalye mo sa app, at puwede mong burahin ang account mo. Maiiwan sa talaan ang mga halaga nang walang pangalan mo, at isang naka-scramble na anyo ng numero at e-mail mo para hindi maulit ang referral discount. Sa ilalim ng Data Privacy Act of 2012, puwede ka ring magreklamo sa National Privacy Commission.',
    },
  },
  Credits: {
    map: {title: 'Mapa ng Metro Manila', text: figures.outline},
    places: {
      title: 'Mga pangalan ng lugar',
      text: 'Ang Philippine Standard Geographic Code ng Philippine Statistics Authority, mula sa @aivangogh/ph-address, at mga ZIP code mula sa use-postal-ph. Parehong nasa ilalim ng MIT License.',
    },
    type: {
      title: 'Font',
      text: 'Plus Jakarta Sans, gawa ng Plus Jakarta Sans Project Authors, sa ilalim ng SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Mga icon',
      text: 'Material Design Icons, gawa ng Pictogrammers, sa ilalim ng Apache License 2.0.',
    },
  },
};
