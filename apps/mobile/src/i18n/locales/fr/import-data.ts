import type { Translation } from '../../translation';

export const importData: Translation['importData'] = {
  title: 'Importer',
  continue: 'Continuer',
  reading: 'Lecture de votre fichier…',
  rejectedTitle: 'Impossible d’importer ce fichier',
  restoreInstead: 'Restaurer cette sauvegarde',
  instructions: {
    title: 'Gardez votre historique',
    description:
      'Exportez un fichier depuis votre ancienne app, puis choisissez-le ici. Un aperçu s’affiche avant tout ajout.',
    daylio: 'L’idéal est une sauvegarde (.daylio). Un export CSV convient aussi.',
    loop: 'Exportez en CSV depuis ses réglages, sans décompresser le zip.',
    pixy: 'Exportez vos données en JSON ou CSV depuis ses réglages.',
    privacy: 'Le fichier est lu sur votre téléphone et n’est envoyé nulle part.',
    chooseFile: 'Choisir un fichier',
  },
  moods: {
    title: 'Associez vos humeurs',
    description:
      'Le fichier ne contient que le nom de ces humeurs. Choisissez le visage le plus proche pour chacune.',
    progress: 'Associées : {{scoredCount}} sur {{totalCount}}',
    edit: 'Revoir mes humeurs',
  },
  preview: {
    title: 'Depuis {{appName}}',
    description: 'Tout ce qui est déjà dans votre journal reste intact.',
    additions: 'À ajouter',
    habitLimit:
      'Toutes les habitudes sont importées. En version gratuite, vous pouvez cocher les {{limit}} premières.',
    nothingNew: 'Ce fichier n’apporte rien de nouveau.',
    action: 'Ajouter à mon journal',
    progress: 'Importation…',
  },
  omissions: {
    title: 'Non importé',
    existingMoodDays: 'Humeurs des jours déjà notés',
    existingJournalDays: 'Notes des jours qui ont déjà une entrée de journal',
    futureDays: 'Dates futures',
    unreadableEntries: 'Entrées illisibles',
    photos: 'Photos et autres pièces jointes',
    goals: 'Objectifs (leurs activités peuvent devenir des habitudes ci-dessous)',
    extraFields: 'Détails comme les échelles, le sommeil ou les lieux',
    amounts: 'Quantités des habitudes mesurables (les jours accomplis sont conservés)',
  },
  activities: {
    title_one: '{{count}} activité',
    title_other: '{{count}} activités',
    description:
      'Elles deviennent des étiquettes, pour voir ce qui est lié à votre humeur. Touchez-en une pour en faire une émotion ou une habitude.',
    habitHint:
      'Vous la cochez chaque jour. Les jours passés avec cette activité comptent comme accomplis.',
    habit: 'Habitude',
    dayCount_one: '{{formattedCount}} jour',
    dayCount_other: '{{formattedCount}} jours',
  },
  weekdays: {
    title: 'Quels jours de la semaine ?',
    description:
      'Ici, les habitudes ont des jours fixes, et vos jours les plus fréquents sont présélectionnés. Les jours sautés ou non prévus ne comptent pas comme manqués.',
    frequency_one: 'Jusqu’ici : une fois tous les {{dayCount}} jours',
    frequency_other: 'Jusqu’ici : {{count}} fois tous les {{dayCount}} jours',
  },
  result: {
    title: 'Votre historique est là',
    additions: 'Ajouté à votre journal',
    openInsights: 'Voir mes observations',
    openHabits: 'Voir mes habitudes',
  },
  error: {
    unknownFormat:
      'Ce n’est pas un fichier Daylio (sauvegarde, CSV), Loop Habit Tracker (zip) ou Pixy (JSON, CSV). Si vous l’avez modifié dans un tableur, enregistrez-le en CSV avec sa ligne d’en-tête.',
    ownBackup: 'C’est une sauvegarde de cette app. Vous pouvez la restaurer.',
    databaseFile:
      'C’est une sauvegarde de base de données. Dans Loop Habit Tracker, exportez plutôt en CSV.',
    notUtf8:
      'Son texte n’est pas en UTF-8. Utilisez l’export d’origine ou enregistrez-le en « CSV UTF-8 ».',
    tooLarge:
      'Il contient trop de données. Si c’est une sauvegarde Daylio avec des photos, exportez plutôt un CSV depuis Daylio.',
    damagedFile: 'Il est incomplet ou endommagé. Exportez-le de nouveau depuis l’autre app.',
    missingColumn:
      'La colonne « {{value}} » est absente. Exportez de nouveau le fichier depuis l’autre app.',
    ambiguousDateOrder:
      'Impossible de distinguer le jour et le mois dans une date comme « {{value}} ». Utilisez l’export d’origine ou le format 2025-12-31.',
    unreadableDates:
      'Les dates comme « {{value}} » sont illisibles. Exportez de nouveau le fichier ou utilisez le format 2025-12-31.',
    noEntries: 'Il ne contient aucune entrée lisible. Vérifiez l’export dans l’autre app.',
  },
};
