import { buildCalendar } from './buildCalendar';
import { buildClassicLines } from './buildClassicLines';
import { buildDetails } from './buildDetails';
import { buildDistractorIndex } from './buildDistractorIndex';
import { buildFonts } from './buildFonts';
import { buildGlyphs, splitGlyphShards } from './buildGlyphs';
import { buildLicenceTexts } from './buildLicenceTexts';
import { buildProvinceMap } from './buildProvinceMap';
import { buildSearchIndex } from './buildSearchIndex';
import { buildSources } from './buildSources';
import { buildSurnames } from './buildSurnames';
import { collectFontText } from './collectFontText';
import { writeAsset, writeAssetList, writeBundledJson, writeFonts } from './outputFiles';
import { validateFontCoverage } from './validateFontCoverage';
import { writeSpeechAssets } from './writeSpeechAssets';
import { createLocalizer } from '../content/createLocalizer';
import { ContentError, type Content } from '../content/loadContent';
import { buildNameList } from '../given-names/buildNameList';
import { loadNameContent } from '../given-names/loadNameContent';

/** Writes each generated file from validated `content`. */
export async function generateAssets(content: Content): Promise<void> {
  const localizer = createLocalizer(content);
  const glyphs = buildGlyphs(content);
  const surnames = buildSurnames(content, glyphs);
  const details = buildDetails(content, surnames, localizer);

  const bundledData = {
    surnames,
    classicLines: buildClassicLines(content, localizer),
    calendar: buildCalendar(content, localizer),
    sources: buildSources(content, localizer),
  };
  const assetData = {
    searchIndex: buildSearchIndex(surnames, details),
    distractorIndex: buildDistractorIndex(content),
    licenceTexts: buildLicenceTexts(),
    provinceMap: buildProvinceMap(),
    nameList: buildNameList(loadNameContent(content.directory), surnames),
  };

  for (const [name, value] of Object.entries(bundledData)) writeBundledJson(name, value);
  for (const [name, value] of Object.entries(assetData)) writeAsset(name, value);
  writeAssetList('detail', details);
  writeAssetList('glyphShard', splitGlyphShards(glyphs));
  writeSpeechAssets(surnames, details);

  // The keys of the search index are never displayed.
  const { terms } = assetData.searchIndex;
  const fonts = await buildFonts(
    collectFontText([bundledData, { ...assetData, searchIndex: terms }, details], terms),
  );
  writeFonts(fonts);
  const issues = validateFontCoverage(content, details, fonts.missingCharacters);
  if (issues.length > 0) throw new ContentError(issues);
}
