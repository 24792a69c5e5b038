import type { TranslationWithoutSingular } from '../../translation';

export const paywall: TranslationWithoutSingular['paywall'] = {
  title: 'Pro로 나를 더 깊이 알아보세요',
  benefits: {
    weekly: {
      title: '주간 인사이트',
      description: '지난주 기분과 함께 나타난 패턴',
    },
    coaching: {
      title: '데일리 코칭',
      description: '최근 7일 기록에 맞춘 작은 팁 하나',
    },
    habits: {
      title: '습관 무제한',
      description: '무료 플랜은 {{habitLimit}}개까지',
    },
    report: {
      title: '월간 PDF 리포트',
      description: '보관, 인쇄, 공유까지 간편하게',
    },
    ads: {
      title: '광고 없음',
      description: '오롯이 나의 하루에만 집중',
    },
  },
  planLabel: '플랜',
  plans: {
    yearly: {
      name: '연간',
      price: '연 {{price}}',
    },
    monthly: {
      name: '월간',
      price: '월 {{price}}',
    },
  },
  saving: '{{percent}} 절약',
  priceAfterTrial: '{{dayCount}}일 무료 체험 후 {{price}}',
  priceWithoutTrial: '오늘부터 {{price}}',
  startTrial: '무료 체험 시작하기',
  subscribe: '구독하기',
  renewalTerms:
    '요금은 구독할 때 또는 무료 체험이 끝날 때 스토어 계정으로 청구돼요. 체험이나 현재 구독 기간이 끝나기 24시간 전까지 해지하지 않으면 자동으로 갱신돼요. 스토어 계정에서 언제든지 해지할 수 있어요.',
  terms: '이용약관',
  privacy: '개인정보 처리방침',
  linkFailed: '페이지를 열지 못했어요.',
  unreachableTitle: '스토어에 연결할 수 없어요',
  unreachableMessage: '인터넷 연결과 스토어 로그인 상태를 확인해 주세요.',
  purchase: {
    unlocked: '이제 Pro의 모든 기능을 쓸 수 있어요.',
    pending: '결제 또는 승인을 기다리고 있어요. 완료되면 바로 Pro를 쓸 수 있어요.',
    cancelled: '구매를 취소했어요. 요금은 청구되지 않았어요.',
    refused: '구매하지 못했어요. 인터넷 연결과 결제 수단을 확인한 뒤 다시 시도해 주세요.',
    unconfirmed:
      '구매는 완료됐지만 아직 Pro가 적용되지 않았어요. 잠시 후 ‘구매 복원’을 눌러 주세요.',
  },
  restore: {
    label: '구매 복원',
    restored: '구독을 복원했어요.',
    notFound: '이 스토어 계정에는 이용 중인 구독이 없어요.',
    failed: '구매를 복원하지 못했어요. 인터넷 연결을 확인한 뒤 다시 시도해 주세요.',
  },
  sectionTitle: '구독',
  status: {
    free: {
      title: '무료 플랜',
      description: '기분 기록, 일기, 습관 최대 {{habitLimit}}개',
    },
    trial: {
      title: 'Pro 무료 체험 중',
      description: '{{date}}까지 무료',
    },
    pro: {
      title: 'Pro 이용 중',
      description: '응원해 주셔서 고마워요',
    },
    unconfirmed: {
      title: 'Pro가 일시 중지됐어요',
      description: '스토어에서 갱신을 확인할 수 있게 인터넷에 연결해 주세요',
    },
  },
  upgrade: 'Pro로 업그레이드',
  manage: '구독 관리',
};
