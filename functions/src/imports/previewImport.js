import { previewImportSchema } from "../../../domain/imports/importSchemas.js";
import { getOmittedTotals } from "../../../domain/imports/resolutions.js";
import { isZero, sumTotals } from "../../../domain/reports/totals.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { analyzeImport } from "./analyzeImport.js";
import { IMPORTERS } from "./importers/index.js";
import { ImportScope } from "./ImportScope.js";

const SAMPLE_ROW_COUNT = 3;

function describeRejection({ columns }, { rowNumber, cells, error }) {
  const nameCells = columns
    .filter(({ field }) => field === "name")
    .map(({ index }) => cells[index]);
  const { code, details } = error;
  return { rowNumber, name: nameCells.join(" ").trim(), cells, code, details };
}

/** The matches that would leave a balance out come first. */
function listMatches(rows) {
  return rows
    .filter(({ match }) => match)
    .map(({ rowNumber, profile, totals, match }) => ({
      rowNumber,
      name: profile.name,
      storedName: match.name,
      storedPhone: match.phone,
      totals,
      missingTotals: match.missingTotals,
      isChanged: match.isChanged,
      canAdd: match.targetId !== null && !isZero(match.missingTotals),
    }))
    .sort((first, second) => isZero(getOmittedTotals(first)) - isZero(getOmittedTotals(second)));
}

export const previewImport = defineOperation(
  { schema: previewImportSchema, roles: OWNER_ROLES },
  async (input, { staff }) => {
    const scope = new ImportScope(staff, input.communityId);
    const { layout, context, rows, rejectedRows, checksum } = await analyzeImport(scope, input);
    const newRows = rows.filter(({ match }) => !match);
    return {
      checksum,
      layout,
      newCount: newRows.length,
      totals: sumTotals(newRows.map(({ totals }) => totals)),
      sampleRows: newRows
        .slice(0, SAMPLE_ROW_COUNT)
        .map(({ rowNumber, profile, totals }) => ({ rowNumber, profile, totals })),
      matches: listMatches(rows),
      errors: rejectedRows.map((row) => describeRejection(layout, row)),
      assumptions: IMPORTERS[input.kind].describeAssumptions(context, rows),
    };
  },
);
