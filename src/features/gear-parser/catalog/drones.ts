import type { CategoryCatalog } from './types';

export const DRONES: CategoryCatalog = {
  category: 'drone',
  brands: `DJI, Autel, Skydio, Parrot, Yuneec, Holy Stone, Potensic, HoverAir, iFlight, GEPRC, BetaFPV, Hubsan,
    FIMI, Wingtra, senseFly, Antigravity, SwellPro, Ryze, Freefly`,
  models: {
    DJI: `mavic, mini #, mini (se|#k), air #, air #s, avata, inspire #, phantom #, matrice, agras, tello,
      m(30|300|350)t, m(300|350) rtk, m3(e|t)`,
    Autel: `evo (ii|lite|nano|max), evo #`,
    Parrot: `anafi, bebop`,
    Freefly: `alta (x|#)`,
    Yuneec: `typhoon h`,
    Sony: `airpeak`,
    iFlight: `nazgul, protek`,
    GEPRC: `cinelog`,
  },
  brandedModels: {
    DJI: `mini, air, neo, flip, spark, phantom, inspire, fpv`,
    Autel: `evo`,
    Skydio: `x(#|##)`,
    HoverAir: `x#`,
    FIMI: `x#`,
    GoPro: `karma`,
    Freefly: `astro`,
  },
  nouns: `drone, camera drone, quadcopter, hexacopter, octocopter, uav, cinewhoop, cinelifter, tiny whoop, fpv quad`,
  weakNouns: `fpv, quad`,
};
