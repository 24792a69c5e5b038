import type { Translation } from '../../translation';

export const dataTransfer: Translation['dataTransfer'] = {
  sectionTitle: 'Vos données',
  footnote:
    'Les sauvegardes et les exports contiennent toutes vos données et ne sont pas chiffrés. Gardez-les en lieu sûr.',
  onboardingTitle: 'Vous tenez déjà un journal ?',
  import: 'Importer depuis une autre app',
  importDescription: 'Daylio, Loop ou Pixy',
  exportCsv: 'Exporter en CSV',
  exportCsvDescription: 'Pour les tableurs',
  exportJson: 'Exporter en JSON',
  fileFailed:
    'Le fichier n’a pas pu être créé. Vérifiez l’espace libre du téléphone, puis réessayez.',
  backup: {
    create: 'Créer une sauvegarde',
    lastCreated: 'Dernier fichier créé le {{date}}',
    neverCreated: 'Aucune sauvegarde créée sur ce téléphone',
  },
  reminder: {
    title: 'Et si vous faisiez une sauvegarde ?',
    message:
      'Vous avez au moins un mois de données non sauvegardées. Une sauvegarde les protège en cas de perte du téléphone.',
    dismiss: 'Plus tard',
  },
  restore: {
    title: 'Restaurer',
    row: 'Restaurer une sauvegarde',
    replace: {
      question: 'Remplacer toutes les données ?',
      consequence:
        'La sauvegarde remplace toutes vos données sur ce téléphone. Vous pourrez revenir en arrière jusqu’à votre prochaine modification.',
      action: 'Tout remplacer',
    },
    fresh: {
      question: 'Restaurer cette sauvegarde ?',
      consequence: 'Vous n’avez encore rien noté sur ce téléphone : rien ne sera perdu.',
      action: 'Restaurer la sauvegarde',
    },
    healthNotice:
      'La sauvegarde n’inclut pas l’accès à Apple Santé. Pour continuer à recevoir vos pas et votre sommeil, activez-le ensuite dans les réglages.',
    progress: 'Restauration…',
    done: 'Votre sauvegarde est restaurée',
    writeFailed:
      'L’opération a échoué et rien n’a été modifié. Vérifiez l’espace libre du téléphone, puis réessayez.',
    rejectedTitle: 'Impossible de restaurer ce fichier',
    otherAppTitle: 'Ce fichier vient d’une autre app',
    nothingChanged: 'Rien n’a été modifié.',
    chooseAnother: 'Choisir un autre fichier',
    importInstead: 'Importer ce fichier',
  },
  summary: {
    inFile: 'Dans la sauvegarde',
    toReplace: 'Sera remplacé sur ce téléphone',
    onPhone: 'Actuellement sur ce téléphone',
    dateRange: '{{start}} – {{end}}',
    moodEntryCount: 'Humeurs notées',
    journalEntryCount: 'Entrées de journal',
    habitCount: 'Habitudes',
    doneLogCount: 'Habitudes cochées',
  },
  undo: {
    action: 'Défaire la restauration',
    availability: 'Possible jusqu’à votre prochaine modification',
    hint: 'Jusqu’à votre prochaine modification, vous pouvez revenir en arrière ici ou dans les réglages.',
    question: 'Revenir sur la restauration ?',
    consequence: 'Vous retrouverez vos données telles qu’elles étaient avant la restauration.',
    done: 'Vos données précédentes ont été rétablies.',
  },
  failure: {
    unreadable:
      'Le fichier n’a pas pu être lu. S’il est dans le cloud, téléchargez-le d’abord sur votre téléphone.',
    tooLarge:
      'Il dépasse {{limit}} Mo, la limite d’une sauvegarde. Vérifiez qu’il s’agit du bon fichier.',
    notUtf8:
      'Il a été enregistré dans un autre encodage. Utilisez la sauvegarde d’origine ou enregistrez-le en UTF-8.',
    notJson:
      'Ce n’est pas un fichier JSON lisible. Cherchez un fichier dont le nom commence par « mood-journal-backup ».',
    truncated:
      'Il en manque la fin, peut-être à cause d’un téléchargement interrompu. Copiez de nouveau la sauvegarde sur votre téléphone.',
    otherApp:
      'Ce n’est pas une sauvegarde, mais vous pouvez l’importer. Ses données s’ajouteront aux vôtres.',
    notBackup:
      'Ce n’est pas une sauvegarde de cette app. Cherchez un fichier dont le nom commence par « mood-journal-backup ».',
    newerVersion:
      'Il a été créé par une version plus récente de l’app. Mettez-la à jour, puis réessayez.',
    invalidTable: 'La table « {{table}} » est absente ou endommagée.',
    invalidRecord:
      'La ligne {{row}} de la table « {{table}} » contient une valeur manquante ou non valide.',
    duplicateId:
      'La ligne {{row}} de la table « {{table}} » répète l’identifiant d’une ligne précédente.',
    duplicateDate:
      'La ligne {{row}} de la table « {{table}} » est une seconde entrée pour le {{date}}.',
    orphanLog:
      'La ligne {{row}} de la table « {{table}} » concerne une habitude absente du fichier.',
  },
  deleteAll: {
    title: 'Supprimer les données',
    warning: 'Cette action est définitive',
    consequence:
      'Vos humeurs, entrées de journal, habitudes, observations et réglages seront effacés de ce téléphone. Les sauvegardes enregistrées ailleurs sont conservées.',
    subscription: 'Cela ne résilie pas votre abonnement Pro.',
    backUpFirst: 'Sauvegarder d’abord',
    fieldLabel: 'Saisissez {{word}} pour confirmer',
    action: 'Tout supprimer',
    done: 'Toutes vos données ont été supprimées.',
    failed: 'Tout n’a pas pu être supprimé. Vérifiez l’espace libre du téléphone, puis réessayez.',
  },
};
