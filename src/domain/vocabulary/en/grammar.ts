import type { GrammarWords } from '../types';

export const GRAMMAR_WORDS: GrammarWords = {
  animalOrigin: 'animal',
  plantOrigin: 'vegetable, plant, vegetal',
  constituent: `
    crude, ash, moisture, inorganic matter, incinerated residue, fat content, oil content, metabolisable energy,
    metabolizable energy`,
  listHeading: 'ingredients, ingredient, composition, ingredient list, list of ingredients',
  additivesHeading: `
    additives, additive, nutritional additives, technological additives, sensory additives, zootechnical additives`,
  analysisHeading: `
    analytical constituents, analytical components, analytical composition, guaranteed analysis, typical analysis,
    analysis, nutritional information, nutrition facts, calorie content`,
  trace: `
    may contain, may also contain, can contain, traces, trace of, trace amounts, facility that, factory that,
    also processes, also handles`,
  omission: 'etc, and more, and others, other ingredients, continued',
  and: 'and, plus',
  or: 'or, nor',
  with: 'with, in, including, includes, of which, whereof, contains, contain, containing, equivalent, such as',
  consistingOf: 'consisting of, composed of, comprising, made up of',
  of: 'of, from',
  negation: 'no, without, free from, free of, not contain, not include, not made with, never, zero',
  negationSuffix: 'free',
  qualifier: 'added, artificial, any, synthetic, chemical',
  healthClaim: `
    healthy, health, support, strong, maintain, promote, help, function, coat, teeth, joint, immune, digestion,
    vision, urinary, shiny, care, growth, development, benefit, vitality, disease`,
  prose: `
    dog, cat, puppy, kitten, pet, adult, senior, complete, complementary, balanced, delicious, tasty, taste, your,
    our, we, you, is, are, this, these, feeding, guide, guideline, instruction, serve, serving, store, storage, keep,
    refrigerate, cool, place, room, best before, batch, code, see, packaging, pack, package, label, bag, pouch, daily,
    day, weight, vet, veterinarian, formulated, manufactured, distributed, made in, product of, recipe, formula,
    variety, selection, treat, snack, dinner, website, www, price, available, always, should, test, unknown, none,
    photo, picture`,
  abbreviation: 'min, max, approx, incl, vit',
  unit: 'g, kg, mg, mcg, µg, ug, gr, ml, IU, kcal, kJ, MJ, CFU, ppm, oz, lb',
  descriptor: `
    a, b, c, d, e, k, l, n, s, x, ii, iii, dl, an, the, as, at, by, for, on, to, per, each, all, other, various,
    least, less, than, minimum, maximum, total, source, origin, based, derived, made, used, using, preserved,
    stabilised, stabilized, natural, naturally, organic, non, GMO, fresh, freshly, prepared, raw, dried, dry,
    dehydrated, rehydrated, freeze, frozen, air, sun, spray, cooked, steamed, boiled, roast, roasted, baked, grilled,
    smoked, toasted, gently, ground, milled, rolled, cracked, crushed, chopped, minced, shredded, diced, sliced,
    flaked, flake, pearl, pearled, hulled, dehulled, peeled, split, whole, deboned, de-boned, boneless, bone-in,
    skinless, lean, meal, feed, food, powder, powdered, extract, extracted, concentrate, concentrated, isolate, pulp,
    pomace, puree, paste, juice, hull, husk, shell, peel, root, leaf, leaves, flower, bark, greens, kernel, sprout,
    cake, piece, chunk, kibble, bit, bar, stick, filling, coating, blend, mix, mixed, mixture, complex, substance,
    element, agent, matter, material, content, processed, processing, sufficient, modified, refined, rendered,
    pressed, cold, virgin, pure, purified, pregelatinised, pregelatinized, gelatinised, extruded, fermented,
    inactivated, inactive, active, live, soluble, solids, skimmed, skim, defatted, low fat, enriched, rich, iodized,
    iodised, brewer, distiller, wild, caught, farm, farmed, raised, fed, free range, free run, free roaming,
    cage free, grass fed, grain fed, corn fed, pasture, sustainable, sustainably, sourced, certified, quality, high,
    highly, digestible, premium, grade, human, select, selected, ocean, sea, marine, freshwater, river, lake,
    Atlantic, Pacific, Arctic, Antarctic, Alaska, Alaskan, Norwegian, Scottish, British, Irish, New Zealand,
    Australian, Jerusalem, Mojave, MSC, ASC, white, brown, red, green, yellow, blue, black, golden, pink, rainbow,
    sweet, long, short, small, young, garden, field, lipped, cane, cottage, alpha, beta, mono, di, essential, dietary,
    nutritional, cerevisiae, nodosum, officinalis, sativa, sp`,
};
