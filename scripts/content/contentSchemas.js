const v = require('valibot');

const IdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));
const TextSchema = v.pipe(
  v.string(),
  v.regex(/^\S+( \S+)*$/, 'must be non-empty, with single spaces only'),
  v.regex(/^[^"“”]*$/, 'must use single quotation marks'),
);
const MonthSchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
const OrderSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const questionEntries = {
  id: IdSchema,
  moduleId: IdSchema,
  prompt: TextSchema,
  options: v.pipe(v.array(TextSchema), v.length(4)),
  correctIndex: v.picklist([0, 1, 2, 3]),
  explanation: TextSchema,
};

const TermSchema = v.strictObject({
  id: IdSchema,
  moduleId: IdSchema,
  term: TextSchema,
  fullName: v.optional(TextSchema),
  definition: v.pipe(TextSchema, v.maxWords('en', 45)),
  example: TextSchema,
  aliases: v.array(TextSchema),
  source: v.optional(TextSchema),
  verifiedMonth: v.optional(MonthSchema),
});

const ManifestSchema = v.strictObject({
  version: TextSchema,
  verifiedMonth: MonthSchema,
  units: v.array(
    v.strictObject({ id: IdSchema, title: TextSchema, order: OrderSchema }),
  ),
});

const ModuleFileSchema = v.strictObject({
  module: v.strictObject({
    id: v.pipe(IdSchema, v.notValues(['expert', 'review'])),
    unitId: IdSchema,
    title: TextSchema,
    order: OrderSchema,
    icon: IdSchema,
    description: TextSchema,
    termIds: v.array(IdSchema),
    pairIds: v.array(IdSchema),
  }),
  terms: v.pipe(v.array(TermSchema), v.minLength(12), v.maxLength(20)),
  questions: v.pipe(
    v.array(v.strictObject({ ...questionEntries, termId: IdSchema })),
    v.minLength(15),
  ),
  pairs: v.array(
    v.strictObject({
      id: IdSchema,
      termAId: IdSchema,
      termBId: IdSchema,
      explanation: TextSchema,
    }),
  ),
});

const ExpertFileSchema = v.pipe(
  v.array(
    v.strictObject({ ...questionEntries, moduleId: v.literal('expert') }),
  ),
  v.length(25),
);

module.exports = { ExpertFileSchema, ManifestSchema, ModuleFileSchema };
