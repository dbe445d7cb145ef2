import type { CategoryCatalog } from './types';

export const SUPPORT: CategoryCatalog = {
  category: 'support',
  brands: `Manfrotto, Gitzo, Benro, Sachtler, Really Right Stuff, RRS, Sirui, Leofoto, 3 Legged Thing, Vanguard,
    Joby, Zhiyun, Moza, FeiyuTech, Hohem, SmallRig, Tilta, Edelkrone, iFootage, Miller, Vinten, OConnor,
    Cartoni, Matthews, Avenger, Kupo, Easyrig, Glidecam, Steadicam, Flycam, Kessler, Syrp, Rhino, Zeapon,
    Wooden Camera, Zacuto, Kondor Blue, Ulanzi, Slik, Velbon, Induro, MeFOTO, Acratech, Wimberley, Platypod,
    Libec, E-Image, Proaim, Feisol, Nodal Ninja, Oben, Falcam, Heipi, Sky-Watcher, iOptron`,
  models: {
    DJI: `ronin, rs #, rsc, rsc #, rs # (pro|mini), osmo mobile, dji om #, focus pro`,
    Zhiyun: `weebill, crane (#|m#), smooth (#|q#)`,
    Manfrotto: `befree, pixi, mt###, mvh###, nitrotech`,
    Sachtler: `flowtech, aktiv, fsb`,
    Joby: `gorillapod`,
    Freefly: `movi`,
    Tilta: `nucleus`,
    'Sky-Watcher': `star adventurer`,
  },
  brandedModels: { Insta360: `flow`, Manfrotto: `###`, 'Arca-Swiss': `(d|z|p|c)#, cube` },
  nouns: `tripod, monopod, gimbal, gimble, stabilizer, stabiliser, slider, dolly, jib, crane, stand, c-stand,
    light stand, cage, rig, shoulder (rig|mount|pad), ball head, (fluid|video|geared|pan|gimbal|pano|tripod) head,
    pan and tilt head, l-bracket, bracket, l-plate, quick release, base plate, clamp, magic arm, boom arm, arm,
    sandbag, shot bag, bean bag, apple box, follow focus, handle, selfie stick, pole, mast, suction cup, rod,
    rail, hi-hat, autopole, counterweight, star tracker, leveling base, sticks, collar, cheese plate, spigot, plate, mount`,
  dependentNouns: `head, grip`,
  weakNouns: `legs`,
};
