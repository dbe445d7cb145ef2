import type { CategoryCatalog } from './types';

export const POWER: CategoryCatalog = {
  category: 'power',
  brands: `Anker, Eneloop, Duracell, Energizer, Jackery, EcoFlow, Bluetti, Goal Zero, Anton Bauer, Core SWX, IDX,
    FXLION, SWIT, Bebob, Wasabi Power, Nitecore, Mophie, Powerex, Hähnel, Watson, ZGCINE, Ugreen, Tattu`,
  models: {
    Canon: `lp-e(#|##), lc-e(#|##), bp-(a##|###), bg-(e|r)(#|##), nb-(#|##)l`,
    Nikon: `en-el(#|##), mh-##, mb-(d|n)(##)`,
    Sony: `np-(f|fz|fw|fv|bx|fm|sa)(#|##|###), np-f, fz100, fw50, bp-u(##|###), vg-c#, bc-qz1, z batteries`,
    Fujifilm: `np-(w|t)###, np-##, w(126|235)`,
    Panasonic: `dmw-(blk|blf|blj|blc|blg|bg)(##), bl(k22|f19)`,
    Olympus: `bl(x|h|s|n)-(#|##)`,
    Pentax: `d-li(##|###)`,
    Leica: `bp-scl#`,
    DJI: `tb(##), wb37`,
    Godox: `(vb|wb)(##|###), pb960`,
    SmallRig: `vb(99|155|212)`,
    Anker: `powercore`,
  },
  nouns: `battery, batt, batterie, charger, power (bank|station|supply|pack|brick|adapter|strip|cable|cord),
    battery (grip|pack|plate|bank), vertical grip, charging (hub|dock|station|case|brick), (ac|wall|mains) adapter,
    generator, inverter, solar panel, v-mount, v-lock, gold mount, b-mount, d-tap, d-tap cable, dc coupler,
    lipo, (v-mount|v-lock|gold mount|np-f) plate, aa, aaa, double a, 9v, 9 volt, cr123, cr2032, cr2, lr44, 18650, rechargeables, surge protector`,
};
