import { createAssetRowPlanner } from '@mastwatch/functions/domain/imports/planAssetImport';
import { createSiteRowPlanner } from '@mastwatch/functions/domain/imports/planSiteImport';
import { identity } from 'es-toolkit';
import { applyCommandsAnswer } from './assetCommands';
import { ASSET_IMPORT_FIELDS } from './assetFields';
import { SITE_IMPORT_FIELDS } from './siteFields';
import { formatAssetsTemplate, formatSitesTemplate } from './templates';

/** What differs between an import of sites and an import of assets. */
export const IMPORT_KINDS = {
  sites: {
    noun: 'site',
    functionName: 'importSites',
    fields: SITE_IMPORT_FIELDS,
    createRowPlanner: createSiteRowPlanner,
    applyAnswers: identity,
    formatTemplate: formatSitesTemplate,
  },
  assets: {
    noun: 'asset',
    functionName: 'importAssets',
    fields: ASSET_IMPORT_FIELDS,
    createRowPlanner: createAssetRowPlanner,
    applyAnswers: applyCommandsAnswer,
    formatTemplate: formatAssetsTemplate,
  },
};
