import { createId } from './ids';
import { signerInputSchema } from './inputSchemas';
import { calculateSignatureChecksum } from './signatureChecksum';
import { buildSvgPath, hasSufficientStroke } from './signaturePath';
import { createClientSnapshot, createContentSnapshot } from './snapshot';

/** Returns a valid signature record. `strokes` are arrays of `{ x, y }`. */
export function createSignature({
  timesheet,
  client,
  signerName,
  remark,
  strokes,
  signedAt,
}) {
  if (!hasSufficientStroke(strokes)) {
    throw new Error(
      `Every stroke has too few points: strokeCount=${strokes.length}`,
    );
  }
  const signature = {
    id: createId(),
    timesheetId: timesheet.id,
    ...signerInputSchema.parse({ signerName, remark }),
    svgPath: buildSvgPath(strokes),
    signedAt,
    contentSnapshot: createContentSnapshot(timesheet),
    clientSnapshot: createClientSnapshot(client),
    valid: true,
  };
  return {
    ...signature,
    signatureChecksum: calculateSignatureChecksum(signature),
  };
}
