import type { TermList } from './types';

/** The words around gear names, by their role in a sentence. */
export const GRAMMAR = {
  determiner: `a, an, the, my, our, his, her, their, your, some, another, this, that, these, those, several,
    (lots|plenty|loads|tons|a lot|a ton|a bunch|a handful|a stack|a bag|a box) of, multiple, various, assorted,
    many, enough, all, all of, any, more`,
  conjunction: `and, plus, also, then, as well as, and also, maybe, possibly, probably, alongside, including,
    along with, together with, not to mention, namely`,
  alternative: `or, nor`,
  contrast: `but, however, though, although, so, because, since, while, whereas, just, only, instead`,
  with: `with, paired with, using`,
  /** Introduces what an item is for. */
  purpose: `for, as, to, from, if, when, in case, in case of, just in case, during, about, like, per`,
  preposition: `on, in, into, onto, inside, at, of, by, off, over, under, around, through, via, near, after,
    before, until, between, across, behind, out, up, down, attached to, mounted on, mounted to, connected to,
    plugged into, (switched|switching|upgraded|upgrading|moved|moving|down) to, hooked up to`,
  subject: `i, we, you, he, she, they, it, im, ive, ill, id, weve, youll, who, which, someone, everyone`,
  copula: `is, are, was, were, its, thats, theres, heres, will be, would be, consists of, includes, include,
    contains, equals`,
  /** Its object is gear, even if the catalog does not know it. */
  carryVerb: `bring, bringing, brought, take, taking, took, pack, packing, packed, carry, carrying, use, used,
    need, needs, have, has, had, got, get, grab, grabbing, own, add, adding, load, loading, rent, renting,
    rented, borrow, borrowing, bought, buy, fly, flying, run, running, rock, rocking, keep, throw in, toss in,
    remember, remember to, rely on, pick up, picked up, haul, lug, wear, charge, format,
    (dont|do not|cant|cannot|never|wont|mustnt|must not|not to) forget, (dont|do not) let me forget,
    not forgetting, forget, forgot, (never|cant|dont|wont) (leave|leave home|go|go anywhere|live|shoot|work) without`,
  /** Its object is the kind of work, unless the catalog knows it. */
  activityVerb: `shoot, shoots, shooting, shot, filming, filmed, photograph, photographing, do, doing, does, did,
    make, making, cover, covering, record, recording, capture, capturing, create, creating, working, want,
    wants, love, prefer, specialize in, specialise in, streaming, vlogging, lit, travelling, traveling`,
  negation: `no, not, without, dont, do not, doesnt, didnt, wont, never, cant, cannot, except, except for, minus,
    skip, skipping, leave, leaving, left, ditch, ditching, sold, lost, broke, instead of, rather than, no more,
    no need for, neither, forget about, used to, zero, excluding`,
  /** Rules out the item before it. */
  exclusion: `(stay|stays|staying|can stay|is staying|are staying|will stay) (home|at home|behind|back|in),
    not (needed|required|necessary|allowed|coming|permitted|this time|today), (isnt|arent) (needed|coming|allowed),
    (is|are) not, isnt, arent, (is|are|was|got) (broken|dead|grounded|sold|stolen|lost|banned),
    (is|are) (in|out) for (repair|service), (is|are) (in|at) the shop, (is|are) being repaired`,
  /** Dropped from the ends of a name, and says nothing about the words beside it. */
  filler: `spare, extra, additional, trusty, old, new, brand new, good, nice, great, favorite, favourite, usual,
    beloved, cheap, decent, fresh, charged, fully charged, formatted, empty, other, own, go-to, rental, borrowed,
    always, usually, normally, typically, mostly, mainly, sometimes, often, occasionally, generally, currently,
    definitely, obviously, of course, really, actually, basically, still, too, as well, please, etc, again,
    today, tomorrow, tonight, this time, now, right now, these days, each, total, in total, optional, required,
    at least, simple, basic, little, couple more, either, even, first, finally, lastly, oh, ok, okay`,
  functionWord: `am, be, been, being, will, would, should, could, can, may, might, must, gonna, going, gotta,
    wanna, let, lets, me, us, them, him, mine, there, here, what, whats, where, why, how, than, very, quite,
    pretty, yet, later, soon, already, ever, sure, yes, yeah, yep, nope, hi, hello, hey, thanks, thank, cheers,
    sorry, um, uh, hmm, lol, idk, tbd, tbc, nothing, none, something, anything, everything, whatever, else,
    much, most, every, same, such, well, know, think, guess, hope, see, look, looking, looks, call, meet,
    meeting, send, ask, asked, tell, said, says, check, confirm, book, booked, arrive, start, starts, finish,
    deliver, edit, figure, decide, decided, depends, plan, planning, try, trying, come, comes, coming, goes,
    went, heading, headed, driving, drove, walk, walking, wait, pay, paid, help, remind, put, give, find,
    works, fits, lives, stays, holds, handles, covers, gets, makes, does it, done, ready, home, away, along,
    back, next, last, ago, early, late, outside, indoors, outdoors, handheld only, thats it, thats all,
    make sure, monday, tuesday, wednesday, thursday, friday, saturday, sunday, january, february, march,
    april, june, july, august, september, october, november, december, yesterday, noon, (#|##)(am|pm),
    (travel|travelling|traveling|pack|packing|going|keep it|keeping it|keeping things|running) light`,
} satisfies Record<string, TermList>;

/** Kinds of work, people, places and times. They can describe a gear noun, but are never gear themselves. */
export const TOPICS: TermList = `photo, photography, photographer, video, videography, videographer, filmmaker,
  filmmaking, cinematographer, shooter, user, guy, girl, pilot, operator, creator, assistant, crew, team, client,
  customer, agent, realtor, bride, groom, guest, family, kid, baby, people, friend, wife, husband, partner,
  talent, host, work, job, gig, project, session, shots, footage, still photos, stills, image, picture, pic,
  clips of, content, coverage, reel, b-roll, broll, edits, gallery, real estate, property, listing, house,
  condo, apartment, interior, exterior, architecture, aerial, twilight, walkthrough, tour, floor plan, wedding,
  elopement, engagement, ceremony, reception, party, event, concert, festival, conference, corporate, portrait,
  portraiture, headshot, newborn, maternity, boudoir, fashion, lifestyle, product, food, brand, branding,
  commercial, documentary, doc, interview, podcast, vlog, youtube, tiktok, instagram, social, social media,
  livestream, stream, music, short film, feature film, indie film, films, movie, sport, game, match, football,
  soccer, basketball, wildlife, bird, birding, safari, landscape, seascape, nature, astro, astrophotography,
  milky way, street, travel, trip, vacation, holiday, hike, hiking, timelapse, survey, inspection, mapping, roof,
  studio, location, venue, church, beach, park, city, office, site, room, car, hotel, restaurant, school, day,
  night, morning, afternoon, evening, week, weekend, month, year, hour, minute, time, sunrise, sunset, dawn,
  dusk, golden hour, weather, rain, (natural|available|low|ambient|window|good|bad|golden) light, daylight,
  run and gun, detail, close-up, candid, main, primary, secondary, second, third, backup, gear, equipment,
  setup, loadout, stuff, thing, item, list, checklist, essentials, misc, extras, audio, sound, lighting, power,
  media, support, idea, note, invoice, budget, price, deadline, email, address, lockbox, code, test, testing,
  lunch, dinner, action, hybrid, digital, analog, solo, outdoor, indoor, freelance, professional, world`;

/** Part of a name next to gear, but not gear by themselves. */
export const MODIFIERS: TermList = `kit, set, combo, bundle, system, pro, max, mini, ultra, lite, air, go, mark,
  mk, ii, iii, iv, v, vi, vii, black, white, silver, gray, grey, red, blue, green, small, medium, large, big,
  long, short, heavy, lightweight, fast, compact, portable, wireless, handheld, on-camera, off-camera,
  full frame, medium format, large format, black and white, b&w, standard, classic, vintage, manual, variable,
  circular, carbon, fiber, fibre, dual, fly more, version, edition`;

export const QUANTITY_WORDS: Record<number, TermList> = {
  1: 'one, a single, one of',
  2: 'two, both, both of, pair of, couple, couple of, twin, two of',
  3: 'three, trio of, few, three of',
  4: 'four',
  5: 'five',
  6: 'six, half a dozen, half dozen',
  7: 'seven',
  8: 'eight',
  9: 'nine',
  10: 'ten',
  11: 'eleven',
  12: 'twelve, dozen',
  13: 'thirteen',
  14: 'fourteen',
  15: 'fifteen',
  16: 'sixteen',
  17: 'seventeen',
  18: 'eighteen',
  19: 'nineteen',
  20: 'twenty',
  24: 'two dozen',
  30: 'thirty',
};

/** Stand between a quantity and its item, or mark a number as a quantity: "ten rolls of", "4 pcs". */
export const COUNTING_UNITS: TermList = `(roll|pack|box|set|pair|sheet|piece|unit|copy) of,
  (rolls|packs|boxes|sets|pairs|sheets|pieces|units|copies) of, of (them|those|these|each), rolls, packs, pcs,
  pieces, units, qty, quantity, times`;

/** A number before one of these is a measurement, not a quantity. */
export const MEASUREMENT_UNITS: TermList = `ft, foot, feet, inch, inches, m, meter, metre, cm, gb, tb, gig, w, watt,
  wh, mah, volt, stop, lb, pound, kg, degree, axis, channel, bay, port, step, section, way, point, k`;

/** Written in capitals in a name. */
export const ACRONYMS: TermList = `sd, sdxc, sdhc, cf, xqd, ssd, hdd, nd, vnd, cpl, uv, led, rgb, cob, hmi, xlr,
  trs, trrs, hdmi, sdi, usb, usb-c, aa, aaa, dslr, slr, tlr, fpv, uav, evf, ttl, ac, pa, gm, usm, stm, oss, ois,
  vr, vc, wr, lm, dn, hsm, ii, iii, iv, vi, vii, iix, iiix, rf, rf-s, ef, ef-s, ef-m, fe, fd, xf, xc, gf, xcd,
  af, af-s, af-p, pl, pz, dg, eos, gfx, gr, rp, rs, rsc, rc, mc, ntg, mkh, mke, ftz, bmpcc, ursa, atem, se, lf`;
