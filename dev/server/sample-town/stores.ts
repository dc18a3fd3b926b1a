import { SAMPLE_LOGINS } from './logins';
import { createOptionGroup, type SampleBusiness } from './sample-business';

/** Three days after the seed, so that the weekly fair starts out closed. */
const FAIR_WEEKDAY = (new Date().getDay() + 3) % 7;

export const STORES: SampleBusiness[] = [
  {
    ownerEmail: SAMPLE_LOGINS.grocer.email,
    profile: {
      name: 'Mercadinho Bom Vizinho',
      category: 'market',
      description: 'Hortifrúti, mercearia e limpeza, com entrega no mesmo dia.',
      minOrderCents: 2000,
      freeDeliveryAboveCents: 15_000,
      prepMinutes: 40,
    },
    street: 'Rua dos Inconfidentes',
    houseNumber: 1730,
    icon: 'shopping-cart',
    hue: 130,
    sections: {
      Hortifrúti: [
        ['Banana-prata 1 kg', 649, 'banana', 'Do produtor local.', { code: '0101', stock: 80 }],
        ['Tomate italiano 1 kg', 899, 'tomato', 'Maduro, bom para molho.', { code: '0102', stock: 60 }],
        ['Maçã gala 1 kg', 1190, 'red-apple', 'Cerca de sete unidades.', { code: '0103', stock: 45 }],
        ['Abacaxi pérola', 850, 'pineapple', 'Unidade.', { code: '0104', stock: 3 }],
      ],
      Mercearia: [
        ['Arroz agulhinha 5 kg', 2790, 'cooked-rice', 'Tipo 1.', { code: '0201', stock: 34 }],
        ['Feijão carioca 1 kg', 849, 'beans', 'Safra nova.', { code: '0202', stock: 52 }],
        ['Café torrado 500 g', 2490, 'hot-beverage', 'Torra média, moído.', { code: '0203', stock: 4 }],
        ['Leite integral 1 L', 549, 'glass-of-milk', 'Longa vida.', { code: '0204', stock: 120 }],
        ['Ovos caipiras (12 un.)', 1590, 'egg', 'De galinhas soltas.', { code: '0205', stock: 18 }],
        ['Manteiga 200 g', 1290, 'butter', 'Com sal.', { code: '0206', stock: 0 }],
      ],
      Limpeza: [
        ['Papel higiênico (12 rolos)', 1990, 'roll-of-paper', 'Folha dupla.', { code: '0301', stock: 25 }],
        ['Esponja multiuso (4 un.)', 599, 'sponge', 'Dupla face.', { code: '0302', stock: 40 }],
      ],
    },
    coupons: [{ code: 'BEMVINDO', amountOffCents: 1000, minOrderCents: 5000, firstOrderOnly: true }],
    reviews: [
      [5, 'Frutas escolhidas com cuidado.'],
      [4, 'Preço justo e entrega rápida.'],
    ],
  },
  {
    profile: {
      name: 'Drogaria Chafariz',
      category: 'pharmacy',
      description: 'Higiene e cuidados, 24 horas.',
      deliveryFeeCents: 0,
      prepMinutes: 15,
    },
    street: 'Rua Direita',
    houseNumber: 1590,
    icon: 'pill',
    hue: 195,
    sections: {
      'Primeiros cuidados': [
        ['Curativos (20 un.)', 990, 'adhesive-bandage', 'Resistentes à água.'],
        ['Termômetro digital', 2490, 'thermometer', 'Com aviso sonoro.'],
      ],
      Higiene: [
        ['Escova de dentes macia', 1190, 'toothbrush', 'Cabeça compacta.'],
        ['Protetor solar FPS 50', 5490, 'lotion-bottle', '200 ml, toque seco.'],
        ['Sabonete de glicerina', 490, 'soap', '90 g.'],
      ],
    },
    reviews: [[5, 'Entregaram de madrugada em vinte minutos.']],
  },
  {
    profile: {
      name: 'Floricultura Sempre-Viva',
      category: 'shop',
      description: 'Buquês e plantas, com cartão escrito à mão.',
      deliveryFeeCents: 1000,
      prepMinutes: 60,
      acceptsScheduled: true,
    },
    street: 'Rua das Flores',
    houseNumber: 2050,
    icon: 'bouquet',
    hue: 335,
    sections: {
      Buquês: [
        [
          'Buquê do campo',
          7900,
          'bouquet',
          'Flores da estação.',
          {
            optionGroups: [
              createOptionGroup('Para acompanhar', 0, 2, { Cartão: 0, 'Caixa de bombons': 2900 }),
            ],
          },
        ],
        ['Meia dúzia de rosas', 6900, 'rose', 'Vermelhas, em papel kraft.'],
      ],
      Vasos: [
        ['Girassol no vaso', 3500, 'sunflower', 'Gosta de sol pleno.'],
        ['Jiboia', 4200, 'potted-plant', 'Fácil de cuidar.'],
      ],
    },
    reviews: [[5, 'Minha mãe amou o buquê.', 'Que alegria! Um abraço para ela.']],
  },
  {
    profile: {
      name: 'Papelaria Tinteiro',
      category: 'shop',
      description: 'Material escolar, de escritório e de arte.',
      prepMinutes: 20,
    },
    street: 'Rua do Ouvidor',
    houseNumber: 460,
    icon: 'pencil',
    hue: 220,
    sections: {
      Escolar: [
        ['Caderno 10 matérias', 2690, 'notebook', 'Capa dura, 160 folhas.'],
        ['Giz de cera (12 cores)', 990, 'crayon', 'Atóxico.'],
        ['Mochila', 11_900, 'backpack', 'Com bolso para notebook.'],
        ['Kit de aquarela', 4590, 'artist-palette', 'Doze pastilhas e pincel.'],
      ],
    },
    reviews: [],
  },
  {
    profile: {
      name: 'Barbearia do Largo',
      category: 'services',
      description: 'Reserve seu horário e chegue sem fila.',
      modes: ['pickup'],
      acceptsScheduled: true,
      slotCapacity: 2,
    },
    street: 'Rua São José',
    houseNumber: 690,
    icon: 'barber-pole',
    hue: 205,
    sections: {
      Serviços: [
        ['Corte de cabelo', 4000, 'scissors', 'Tesoura ou máquina, 30 minutos.'],
        ['Barba', 3000, 'razor', 'Com toalha quente.'],
        ['Corte e barba', 6500, 'barber-pole', 'O serviço completo.'],
      ],
    },
    reviews: [
      [5, 'Pontual e caprichoso.'],
      [5, 'Marquei pelo aplicativo e fui atendido na hora.'],
    ],
  },
  {
    profile: {
      name: 'Pet Quatro Patas',
      category: 'other',
      description: 'Ração, petiscos e brinquedos.',
      deliveryRadiusKm: 2,
    },
    street: 'Avenida das Minas',
    houseNumber: 220,
    icon: 'dog-face',
    hue: 170,
    sections: {
      'Cães e gatos': [
        ['Ração para cães 3 kg', 5490, 'dog-face', 'Adultos, sabor frango.'],
        ['Ração para gatos 1 kg', 2990, 'cat-face', 'Castrados, sabor salmão.'],
        ['Osso mastigável', 1490, 'bone', 'Tamanho médio.'],
        ['Bolinha', 990, 'tennis', 'Borracha atóxica.'],
      ],
    },
    reviews: [[4, 'Sempre tem a ração que eu procuro.']],
  },
  {
    profile: {
      name: 'Feira da Serra',
      category: 'market',
      description: 'Orgânicos de pequenos produtores, uma vez por semana.',
      hours: { [FAIR_WEEKDAY]: [['07:00', '12:00']] },
    },
    street: 'Rua do Rosário',
    houseNumber: 1900,
    icon: 'carrot',
    hue: 95,
    sections: {
      'Da roça': [
        ['Cenoura orgânica', 700, 'carrot', 'Maço com rama.'],
        ['Couve-manteiga', 450, 'leafy-green', 'Colhida no dia.'],
        ['Mel silvestre 500 g', 3200, 'honey-pot', 'Puro.'],
      ],
    },
    reviews: [],
  },
  {
    profile: {
      name: 'Empório Canastra',
      category: 'market',
      description: 'Queijos, doces e cafés de Minas.',
    },
    street: 'Rua do Seminário',
    houseNumber: 1460,
    icon: 'cheese-wedge',
    hue: 52,
    sections: {
      Mineiros: [
        ['Queijo meia-cura 500 g', 4500, 'cheese-wedge', 'Maturado por 20 dias.'],
        ['Doce de leite 400 g', 2200, 'jar', 'Feito no tacho.'],
        ['Café especial 250 g', 3400, 'hot-beverage', 'Em grãos.'],
      ],
    },
    reviews: [[5, 'Queijo excelente.']],
  },
];
