import type { CategoryCatalog } from './types';

export const MEDIA: CategoryCatalog = {
  category: 'media',
  brands: `SanDisk, Lexar, ProGrade, Angelbird, LaCie, Seagate, Western Digital, WD, G-Technology, Kingston,
    Delkin, Transcend, OWC, Sabrent, PNY, Samsung, Ilford, CineStill, Foma, Synology, Kentmere, Adox, Gnarbox`,
  models: {
    Kodak: `portra, ektar, tri-x, t-max, ektachrome, kodachrome, colorplus, ultramax, gold 200, vision3,
      pro image, double-x, kodacolor`,
    Fujifilm: `velvia, provia, superia, acros, 400h, c200 film, neopan, fujicolor`,
    Ilford: `hp5, fp4, xp2, delta (100|400|3200), pan f`,
    CineStill: `800t, cinestill ##d, cinestill ###d`,
    Foma: `fomapan`,
    Samsung: `t(5|7|9) (shield|touch|evo)`,
    SanDisk: `extreme pro, g-drive, pro-blade`,
    'Western Digital': `my passport`,
    RED: `mini-mag, red mag`,
  },
  brandedModels: {
    Samsung: `t#`,
    Kodak: `gold, ###, ###(t|d)`,
    Fujifilm: `(200|400), c200`,
    Sony: `tough`,
    Lomography: `(100|400|800)`,
  },
  nouns: `(memory|sd|cf|micro sd|cfexpress|cfast|xqd|tf) card, sdxc, sdhc, micro sd, microsdxc,
    compact flash, cfexpress, cfe, cfast, xqd, sxs, ssd, hdd, nvme, hard (drive|disk), card reader,
    (flash|thumb|usb|external|portable|backup) drive, (usb|memory) stick, nas, raid, minidv tape,
    (35mm|16mm|8mm|120|220|instax|instax mini|instax wide|polaroid|instant|sheet|slide|roll|color|colour) film,
    (black and white|b&w|4x5|super 8) film, film (roll|stock|pack)`,
  dependentNouns: `reader`,
  weakNouns: `sd, cf, film, card, drive, memory, storage, t(5|7|9)`,
};
