import numpy as np

from evaluation.answer_training import RankingExample, fit_ranking_model
from evaluation.answers import list_unrelated_questions


def test_ranking_model_favours_the_feature_of_right_sentences():
    example = RankingExample(features=np.array([[1.0, 0.0], [0.0, 1.0]]), is_right=np.array([1.0, 0.0]))

    weights = fit_ranking_model([example], ["right", "wrong"]).weights

    assert weights["right"] > 0 > weights["wrong"]


def test_questions_of_the_same_domain_are_not_unrelated():
    rows = [
        {"id": name, "domain": domain, "questions": [{"question": name, "is_answerable": True}]}
        for name, domain in [("first", "product"), ("second", "product"), ("third", "academic")]
    ]

    assert list_unrelated_questions(rows[0], rows) == ["third"]
