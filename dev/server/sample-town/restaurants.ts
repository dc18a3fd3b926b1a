import { SAMPLE_LOGINS } from './logins';
import { createOptionGroup, type SampleBusiness } from './sample-business';

const CRUST = createOptionGroup('Borda recheada', 0, 1, { Catupiry: 800, Cheddar: 800, Chocolate: 1000 });
const PIZZA = {
  optionGroups: [
    createOptionGroup('Tamanho', 1, 1, { 'Média (6 fatias)': 0, 'Grande (8 fatias)': 1200 }),
    CRUST,
  ],
};
const FLAVOURS = createOptionGroup('Sabores', 2, 2, {
  Margherita: 5400,
  Calabresa: 5600,
  'Frango com catupiry': 5900,
  'Quatro queijos': 6200,
});
const BURGER = {
  optionGroups: [
    createOptionGroup('Ponto da carne', 1, 1, { Malpassada: 0, 'Ao ponto': 0, 'Bem passada': 0 }),
    createOptionGroup('Adicionais', 0, 3, { Bacon: 450, Ovo: 250, 'Queijo canastra': 500 }),
  ],
};
const SIDES = {
  optionGroups: [createOptionGroup('Acompanhamentos', 1, 2, { 'Couve refogada': 0, Angu: 0, Torresmo: 600 })],
};
const ACAI = {
  optionGroups: [
    createOptionGroup('Complementos', 0, 4, {
      Granola: 0,
      Banana: 0,
      'Leite em pó': 250,
      Paçoca: 200,
      Morango: 350,
    }),
  ],
};

export const RESTAURANTS: SampleBusiness[] = [
  {
    ownerEmail: SAMPLE_LOGINS.merchant.email,
    profile: {
      name: 'Forno da Ladeira',
      category: 'restaurant',
      description: 'Pizza de fermentação lenta, assada no forno a lenha.',
      minOrderCents: 2500,
      prepMinutes: 35,
      deliveryFeeCents: 900,
      deliveryBands: [
        { upToKm: 1.5, feeCents: 400 },
        { upToKm: 3, feeCents: 650 },
      ],
      freeDeliveryAboveCents: 12_000,
    },
    street: 'Ladeira do Pilar',
    houseNumber: 1120,
    icon: 'pizza',
    hue: 24,
    sections: {
      Pizzas: [
        [
          'Meio a meio',
          0,
          'pizza',
          'Pizza grande com dois sabores. Vale o preço do mais caro.',
          { optionGroups: [{ ...FLAVOURS, pricing: 'highest' }, CRUST] },
        ],
        [
          'Margherita',
          4200,
          ['pizza', 'tomato'],
          'Molho de tomate, muçarela, tomate fresco e manjericão.',
          PIZZA,
        ],
        ['Calabresa', 4400, ['pizza', 'onion'], 'Calabresa artesanal, cebola roxa e azeitona preta.', PIZZA],
        [
          'Frango com catupiry',
          4700,
          ['pizza', 'poultry-leg'],
          'Frango desfiado, catupiry e milho verde.',
          PIZZA,
        ],
        [
          'Quatro queijos',
          5000,
          ['pizza', 'cheese-wedge'],
          'Muçarela, canastra, gorgonzola e parmesão.',
          PIZZA,
        ],
        [
          'Banana com canela',
          3800,
          ['pizza', 'banana'],
          'Banana caramelizada, canela e doce de leite.',
          PIZZA,
        ],
      ],
      Entradas: [
        ['Pão de alho', 1600, ['baguette-bread', 'garlic'], 'Quatro unidades, direto do forno.'],
        ['Salada da casa', 2200, 'green-salad', 'Folhas, tomate-cereja e lascas de parmesão.'],
      ],
      Bebidas: [
        ['Guaraná 2 L', 1200, 'cup-with-straw', 'Bem gelado.'],
        ['Suco de laranja 500 ml', 950, ['tropical-drink', 'tangerine'], 'Espremido na hora.'],
        [
          'Limonada suíça 500 ml',
          900,
          ['glass-of-milk', 'lemon'],
          'Com leite condensado.',
          { available: false },
        ],
      ],
    },
    coupons: [
      { code: 'PIZZA10', percentOff: 10 },
      { code: 'FRETEGRATIS', freeDelivery: true, minOrderCents: 5000 },
    ],
    reviews: [
      [
        5,
        'Massa leve e borda no ponto. Chegou quentinha!',
        'Obrigado! O forno fica aceso esperando o próximo pedido.',
      ],
      [5, 'A melhor quatro queijos da cidade.'],
      [
        4,
        'Muito boa, só demorou um pouco na sexta à noite.',
        'Desculpe a espera. Reforçamos a equipe no fim de semana.',
      ],
      [5, 'Pedi meio a meio e veio certinho.'],
    ],
  },
  {
    profile: {
      name: 'Brasa & Brioche',
      category: 'restaurant',
      description: 'Hambúrguer na brasa com pão feito aqui.',
      minOrderCents: 2000,
      deliveryFeeCents: 600,
    },
    street: 'Avenida das Minas',
    houseNumber: 1510,
    icon: 'hamburger',
    hue: 42,
    sections: {
      Lanches: [
        ['X-Mineiro', 3290, 'hamburger', 'Blend de 160 g, queijo canastra e cebola caramelizada.', BURGER],
        ['X-Bacon', 3490, ['hamburger', 'bacon'], 'Blend de 160 g, cheddar e bacon crocante.', BURGER],
        ['Dogão completo', 2190, 'hot-dog', 'Duas salsichas, purê, milho e batata palha.'],
        ['Batata frita', 1690, 'french-fries', 'Porção de 300 g com maionese da casa.'],
      ],
      Bebidas: [
        ['Milk-shake de morango', 1890, ['cup-with-straw', 'strawberry'], 'Copo de 400 ml.'],
        ['Refrigerante lata', 650, 'cup-with-straw', '350 ml.'],
      ],
    },
    reviews: [
      [5, 'Carne suculenta e batata sequinha.'],
      [4, 'Gostoso e bem servido.'],
      [4, 'A maionese da casa é ótima.'],
    ],
  },
  {
    profile: {
      name: 'Panela de Pedra',
      category: 'restaurant',
      description: 'Comida mineira de fogão a lenha.',
      minOrderCents: 2000,
      prepMinutes: 25,
    },
    street: 'Rua Direita',
    houseNumber: 840,
    icon: 'pot-of-food',
    hue: 12,
    sections: {
      'Pratos do dia': [
        ['Feijão tropeiro', 3190, 'shallow-pan-of-food', 'Com arroz, lombo e ovo frito.', SIDES],
        ['Frango com quiabo', 2990, 'pot-of-food', 'Frango caipira, arroz e feijão.', SIDES],
        ['Bife acebolado', 3390, 'cut-of-meat', 'Contrafilé, arroz, feijão e fritas.', SIDES],
        ['Marmita vegetariana', 2590, 'curry-rice', 'Arroz, tutu e legumes da estação.'],
      ],
      Sobremesas: [
        ['Pudim de leite', 1100, 'custard', 'Fatia generosa, sem furinhos.'],
        ['Romeu e Julieta', 1200, 'cheese-wedge', 'Goiabada cascão com queijo minas.'],
      ],
    },
    reviews: [
      [5, 'Tempero de casa de vó.', 'É receita de família mesmo. Volte sempre!'],
      [5, 'O tropeiro serve duas pessoas.'],
    ],
  },
  {
    profile: {
      name: "Padaria Pão d'Ouro",
      category: 'restaurant',
      description: 'Fornadas o dia inteiro, bolos e café coado.',
      deliveryFeeCents: 300,
      prepMinutes: 15,
      acceptsScheduled: true,
    },
    street: 'Rua São José',
    houseNumber: 1420,
    icon: 'croissant',
    hue: 34,
    sections: {
      Pães: [
        ['Pão francês (6 un.)', 540, 'baguette-bread', 'Casca crocante, sai de hora em hora.'],
        ['Croissant de queijo', 890, 'croissant', 'Folhado na manteiga.'],
        ['Pão de forma caseiro', 1400, 'bread', '500 g, fatiado.'],
        ['Misto quente', 1050, 'sandwich', 'Presunto e queijo na chapa.'],
      ],
      'Doces e café': [
        ['Torta de morango', 1350, 'shortcake', 'Fatia com creme de confeiteiro.'],
        ['Café coado', 450, 'hot-beverage', 'Grãos do sul de Minas.'],
      ],
    },
    reviews: [
      [5, 'Pão quentinho na porta às sete da manhã.'],
      [4, 'Torta muito boa.'],
    ],
  },
  {
    profile: {
      name: 'Açaí do Mirante',
      category: 'restaurant',
      description: 'Açaí cremoso, sorvetes e vitaminas.',
      minOrderCents: 1500,
      deliveryFeeCents: 0,
      prepMinutes: 15,
    },
    street: 'Rua do Rosário',
    houseNumber: 310,
    icon: 'blueberries',
    hue: 280,
    sections: {
      Açaí: [
        ['Açaí 300 ml', 1500, 'blueberries', 'Escolha até quatro complementos.', ACAI],
        ['Açaí 500 ml', 2100, 'shaved-ice', 'Escolha até quatro complementos.', ACAI],
      ],
      Gelados: [
        ['Sundae de chocolate', 1600, 'ice-cream', 'Com calda e castanha.'],
        ['Água de coco', 800, 'coconut', 'Garrafa de 500 ml.'],
      ],
    },
    reviews: [
      [4, 'Cremoso e com bastante morango.'],
      [3, 'Chegou um pouco derretido.', 'Sentimos muito! Já trocamos as bolsas térmicas.'],
    ],
  },
  {
    profile: {
      name: 'Pastelaria Maria-Fumaça',
      category: 'restaurant',
      description: 'Pastel frito na hora, ao lado da estação.',
    },
    street: 'Rua da Estação',
    houseNumber: 1080,
    icon: 'dumpling',
    hue: 48,
    sections: {
      Pastéis: [
        ['Pastel de carne', 1100, 'dumpling', 'Carne moída, ovo e azeitona.'],
        ['Pastel de angu', 1200, ['dumpling', 'ear-of-corn'], 'Massa de fubá com queijo.'],
      ],
      Bebidas: [['Caldo de cana', 800, 'tropical-drink', 'Copo de 500 ml, com limão.']],
    },
    reviews: [[5, 'Sequinho e muito recheado.']],
  },
];
