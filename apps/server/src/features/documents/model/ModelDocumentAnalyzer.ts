import type { Logger } from 'pino';
import sharp from 'sharp';
import { MalformedOutputError, type ChatModel } from '../../../adapters/chatModel/chatModel.ts';
import { OperationalError } from '../../../logging/OperationalError.ts';
import { AI_DISCLAIMER } from '../../answers/answerText.ts';
import type { IndexProvider } from '../../answers/runAnswerPipeline.ts';
import type { AnalysisRequest, DocumentAnalyzer, Findings } from '../documentAnalyzer.ts';
import type { PageImage } from '../reading/readDocument.ts';
import { createAnalysisOutputSchema, parseAnalysisOutput, type AnalysisOutput } from './analysisOutput.ts';
import { ANALYSIS_INSTRUCTIONS, buildAnalysisPrompt } from './buildAnalysisPrompt.ts';
import { checkImageSupport } from './checkImageSupport.ts';
import { gatherDocumentEvidence } from './gatherDocumentEvidence.ts';
import { verifyFindings } from './verifyFindings.ts';

const MAX_OUTPUT_TOKENS = 2500;
/** The model has the text already. The images show it the layout, handwriting, stamps and empty fields. */
const MAX_IMAGE_SIDE_PIXELS = 1280;

function prepareImage({ image, rotationDegrees }: PageImage): Promise<Buffer> {
  return sharp(image)
    .rotate(rotationDegrees)
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

export class ModelDocumentAnalyzer implements DocumentAnalyzer {
  readonly disclaimer = AI_DISCLAIMER;
  readonly #legislation: IndexProvider;
  readonly #chatModel: ChatModel;
  readonly #logger: Pick<Logger, 'error'>;
  #isImageSupportConfirmed = false;

  constructor(legislation: IndexProvider, chatModel: ChatModel, logger: Pick<Logger, 'error'>) {
    this.#legislation = legislation;
    this.#chatModel = chatModel;
    this.#logger = logger;
  }

  async writeFindings(request: AnalysisRequest): Promise<Findings> {
    const evidence = await gatherDocumentEvidence(this.#legislation.index, request);
    const chatRequest = {
      instructions: ANALYSIS_INSTRUCTIONS,
      prompt: buildAnalysisPrompt(request, evidence),
      images: (await this.#confirmImageSupport(request.signal))
        ? await Promise.all(request.pages.map(prepareImage))
        : [],
      outputSchema: createAnalysisOutputSchema(request, evidence),
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      signal: request.signal,
    };
    const generateOutput = async (): Promise<AnalysisOutput> =>
      parseAnalysisOutput(await this.#chatModel.generateJson(chatRequest));
    const output = await generateOutput().catch((error: unknown) => {
      if (error instanceof MalformedOutputError) return generateOutput();
      throw error;
    });
    return verifyFindings(output, request, evidence);
  }

  /** A failed check is repeated with each document, so a corrected model server needs no restart of this one. */
  async #confirmImageSupport(signal: AbortSignal): Promise<boolean> {
    if (this.#isImageSupportConfirmed) return true;
    const imageSupport = await checkImageSupport(this.#chatModel, signal);
    this.#isImageSupportConfirmed = imageSupport === 'supported';
    if (!this.#isImageSupportConfirmed) {
      const err = new OperationalError(
        `The model at CHAT_MODEL_URL ${imageSupport} a test image, so documents are analysed from OCR text alone. Set CHAT_MODEL_NAME to a vision model`,
      );
      this.#logger.error({ err }, 'Chat model does not read images');
    }
    return this.#isImageSupportConfirmed;
  }
}
