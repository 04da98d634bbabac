import core from './core.json';
import accountText from './account.json';
import exportText from './export.json';
import fieldText from './field.json';
import layerText from './layer.json';
import mapText from './map.json';
import parcelText from './parcel.json';
import projectText from './project.json';
import surveyText from './survey.json';

export const english = {
  ...core,
  ...accountText,
  ...exportText,
  ...fieldText,
  ...layerText,
  ...mapText,
  ...parcelText,
  ...projectText,
  ...surveyText,
  errors: {
    ...core.errors,
    ...accountText.errors,
    ...exportText.errors,
    ...fieldText.errors,
    ...layerText.errors,
    ...mapText.errors,
    ...parcelText.errors,
    ...projectText.errors,
    ...surveyText.errors,
  },
};
